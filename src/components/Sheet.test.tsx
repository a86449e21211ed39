import { fireEvent, render, screen } from "@testing-library/react-native";
import BottomSheet from "@gorhom/bottom-sheet";

import { Sheet } from "./Sheet";

jest.mock("expo-router", () => ({ useFocusEffect: jest.fn() }));

describe.each([
  ["fixed", 120],
  ["fitted", undefined],
])("a %s sheet", (_name, topOffset) => {
  function renderSheet(onRequestClose) {
    render(
      <Sheet title="New Place" topOffset={topOffset} onRequestClose={onRequestClose}>
        {null}
      </Sheet>,
    );
  }

  function swipeDown() {
    const sheet = screen.UNSAFE_getByType(BottomSheet);
    const snapToIndex = jest.spyOn(sheet.instance, "snapToIndex");
    fireEvent(sheet, "close");
    return snapToIndex;
  }

  it("asks its owner to close when the close button is pressed", () => {
    const onRequestClose = jest.fn();
    renderSheet(onRequestClose);

    fireEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(onRequestClose).toHaveBeenCalledTimes(1);
  });

  it("springs back when its owner refuses a swipe", () => {
    renderSheet(() => false);

    expect(swipeDown()).toHaveBeenCalledWith(0);
  });

  it("stays down when its owner accepts a swipe", () => {
    renderSheet(jest.fn());

    expect(swipeDown()).not.toHaveBeenCalled();
  });
});
