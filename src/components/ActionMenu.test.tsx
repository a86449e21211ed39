import { fireEvent, render, screen } from "@testing-library/react-native";
import Pencil from "lucide-react-native/icons/pencil";

import { ActionMenu } from "./ActionMenu";

it("closes before it runs the chosen action", () => {
  const calls = [];
  const actions = [{ label: "Edit", icon: Pencil, onPress: () => calls.push("edit") }];
  render(
    <ActionMenu isVisible title="Café" actions={actions} onClose={() => calls.push("close")} />,
  );

  fireEvent.press(screen.getByRole("button", { name: "Edit" }));

  expect(calls).toEqual(["close", "edit"]);
});
