const { default: PublishedMock } = jest.requireActual("@gorhom/bottom-sheet/mock");

/** The published mock omits `handleComponent`, which holds a Sheet's title and close button. */
export class FakeBottomSheet extends PublishedMock {
  render() {
    const { handleComponent: Handle, children } = this.props;
    return (
      <>
        <Handle />
        {children}
      </>
    );
  }
}
