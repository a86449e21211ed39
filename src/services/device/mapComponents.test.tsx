import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { mapComponents } from "./mapComponents";

const mockHandle = { getCamera: jest.fn(), hideCallout: jest.fn() };

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockHandle);
    return <View testID="native-view" {...props} />;
  }
  return { __esModule: true, default: NativeView, Marker: NativeView, PROVIDER_GOOGLE: "google" };
});

const { MapView, Marker } = mapComponents;
const COORDINATE = { latitude: 48.8566, longitude: 2.3522 };

it("uses Google's map without the user's location", () => {
  render(<MapView />);

  expect(screen.getByTestId("native-view").props).toMatchObject({
    provider: "google",
    showsUserLocation: false,
    showsMyLocationButton: false,
  });
});

it("hands the native map's methods to the caller's ref", () => {
  const ref = createRef();

  render(<MapView ref={ref} />);

  expect(ref.current.getCamera).toBe(mockHandle.getCamera);
});

it("gives a marker its label as the title that screen readers announce", () => {
  render(<Marker coordinate={COORDINATE} accessibilityLabel="Café" />);

  expect(screen.getByTestId("native-view").props.title).toBe("Café");
});

it("reports a press on a marker and hides the title's callout", () => {
  const onPress = jest.fn();
  render(<Marker coordinate={COORDINATE} accessibilityLabel="Café" onPress={onPress} />);

  fireEvent.press(screen.getByTestId("native-view"));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(mockHandle.hideCallout).toHaveBeenCalledTimes(1);
});
