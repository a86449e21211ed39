import { fireEvent, render, screen } from "@testing-library/react-native";

import { ConfirmDialog } from "./ConfirmDialog";

function pressBackdrop(props) {
  const onCancel = jest.fn();
  render(
    <ConfirmDialog
      isVisible
      title="Delete “Café”?"
      confirmLabel="Delete place"
      onConfirm={jest.fn()}
      onCancel={onCancel}
      {...props}
    />,
  );
  fireEvent.press(screen.getByTestId("overlay-backdrop", { includeHiddenElements: true }));
  return onCancel;
}

it("cancels when the backdrop is pressed", () => {
  expect(pressBackdrop({})).toHaveBeenCalledTimes(1);
});

it("ignores the backdrop while the confirmed action runs", () => {
  expect(pressBackdrop({ isLoading: true })).not.toHaveBeenCalled();
});
