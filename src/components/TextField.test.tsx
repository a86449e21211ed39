import { render, screen } from "@testing-library/react-native";

import { TextField } from "./TextField";

it("hides the counter while the text is far from the limit", () => {
  render(<TextField label="Name" value="Café" characterLimit={40} />);

  expect(screen.queryByText("4/40")).toBeNull();
});

it("counts code points near the limit", () => {
  render(<TextField label="Name" value={"🌍".repeat(39)} characterLimit={40} />);

  expect(screen.getByText("39/40")).toBeOnTheScreen();
});

it("replaces the hint with the error", () => {
  render(<TextField label="Name" value="" hint="Keep it short" error="Enter a name" />);

  expect(screen.getByRole("alert")).toHaveTextContent("Enter a name");
  expect(screen.queryByText("Keep it short")).toBeNull();
});
