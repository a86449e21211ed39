import { screen } from "@testing-library/react-native";

import { createTestRuntime } from "../createTestRuntime";
import { buildPlaceFields, PARIS, PARIS_ADDRESS } from "../factories";
import { dragPickerPin } from "../placeSheetQueries";
import { pressButton } from "../pressButton";
import { renderApp } from "../renderApp";

it("changes the coordinates and geocodes the address again", async () => {
  const runtime = await createTestRuntime();
  const { id } = runtime.journal.places.create(
    buildPlaceFields({ address: "Clichy, Île-de-France, France", city: "Clichy" }),
  );
  await renderApp({ runtime, initialUrl: `/place/${id}` });

  await pressButton("Move pin");
  await dragPickerPin(100, 0);
  await pressButton("Confirm");

  // At zoom 14, 100 points are 0.00858° of longitude.
  expect(runtime.journal.places.findById(id)).toMatchObject({
    latitude: expect.closeTo(PARIS.latitude, 5),
    longitude: expect.closeTo(2.36078, 5),
    ...PARIS_ADDRESS,
  });
  expect(screen.getByText(PARIS_ADDRESS.address)).toBeOnTheScreen();
});
