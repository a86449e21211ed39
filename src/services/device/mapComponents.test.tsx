import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";

import { mapComponents } from "./mapComponents";

const mockHandle = { getCamera: jest.fn(), setCamera: jest.fn(), hideCallout: jest.fn() };
const mockRecordMount = jest.fn();

jest.mock("react-native-maps", () => {
  const { useEffect, useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockHandle);
    useEffect(() => void mockRecordMount(), []);
    return <View testID="native-view" {...props} />;
  }
  return {
    __esModule: true,
    default: NativeView,
    Marker: NativeView,
    Polygon: NativeView,
    PROVIDER_GOOGLE: "google",
  };
});

const { MapView, Marker, Polygon } = mapComponents;
const COORDINATE = { latitude: 48.8566, longitude: 2.3522 };
const CAMERA = { center: COORDINATE, zoom: 4 };

async function emitEvent(eventName, event = undefined) {
  await act(async () => fireEvent(screen.getByTestId("native-view"), eventName, event));
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it("uses Google's map without the user's location", () => {
  render(<MapView initialCamera={CAMERA} />);

  expect(screen.getByTestId("native-view").props).toMatchObject({
    provider: "google",
    showsUserLocation: false,
    showsMyLocationButton: false,
  });
});

it("reports the camera when it comes to rest", async () => {
  const onCameraIdle = jest.fn();
  mockHandle.getCamera.mockResolvedValue({ center: COORDINATE, zoom: 9, heading: 0, pitch: 0 });
  render(<MapView initialCamera={CAMERA} onCameraIdle={onCameraIdle} />);

  await emitEvent("regionChangeComplete");

  expect(onCameraIdle).toHaveBeenCalledWith({ center: COORDINATE, zoom: 9 });
});

it("reports no camera while the native map cannot be read", async () => {
  const onCameraIdle = jest.fn();
  mockHandle.getCamera.mockRejectedValue(new Error("The map view is null"));
  render(<MapView initialCamera={CAMERA} onCameraIdle={onCameraIdle} />);

  await emitEvent("regionChangeComplete");

  expect(onCameraIdle).not.toHaveBeenCalled();
});

it("repeats the last camera move when the native map is recreated", async () => {
  const ref = createRef();
  render(<MapView ref={ref} initialCamera={CAMERA} />);
  ref.current.setCamera({ zoom: 12 });

  await emitEvent("mapReady");

  expect(mockHandle.setCamera).toHaveBeenLastCalledWith({ center: COORDINATE, zoom: 12 });
});

it("recreates the map on Android when the theme changes", () => {
  jest.replaceProperty(Platform, "OS", "android");
  render(<MapView initialCamera={CAMERA} userInterfaceStyle="light" />);

  screen.rerender(<MapView initialCamera={CAMERA} userInterfaceStyle="dark" />);

  expect(mockRecordMount).toHaveBeenCalledTimes(2);
});

it("reports a tap on a point of interest as a press on the map", async () => {
  const onPress = jest.fn();
  const event = { nativeEvent: { coordinate: COORDINATE } };
  render(<MapView initialCamera={CAMERA} onPress={onPress} />);

  await emitEvent("poiClick", event);

  expect(onPress).toHaveBeenCalledWith(event);
});

it("recreates a polygon when its colour changes", () => {
  render(<Polygon coordinates={[COORDINATE]} fillColor="red" />);

  screen.rerender(<Polygon coordinates={[COORDINATE]} fillColor="blue" />);

  expect(mockRecordMount).toHaveBeenCalledTimes(2);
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
