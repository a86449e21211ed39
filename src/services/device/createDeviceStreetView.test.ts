import { create } from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { PARIS } from "../../../test/factories";
import { createDeviceStreetView } from "./createDeviceStreetView";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

const KEYS = {
  iosApiKey: "ios-key",
  androidApiKey: "android-key",
  androidCertificateSha1: "AB:CD",
};

function setUpStreetView({ platform = "ios", status = "OK", keys = KEYS } = {}) {
  Platform.OS = platform;
  Constants.expoConfig = {
    ios: { bundleIdentifier: "app.ios" },
    android: { package: "app.android" },
    extra: { apiUrl: "https://api.example.org", streetView: keys },
  };
  const adapter = jest.fn(async (config) => ({ status: 200, data: { status }, config }));
  return { adapter, streetView: createDeviceStreetView(create({ adapter })) };
}

test("requests the image with the location and radius of the metadata request", async () => {
  const { adapter, streetView } = setUpStreetView();
  const { uri } = (await streetView.findPanorama(PARIS)).getImageSource(90);

  const { location, radius } = adapter.mock.calls[0][0].params;
  expect(Object.fromEntries(new URL(uri).searchParams)).toEqual({
    location,
    radius: String(radius),
    key: "ios-key",
    size: "640x480",
    heading: "90",
    return_error_code: "true",
  });
});

test.each([
  ["ios", { "X-Ios-Bundle-Identifier": "app.ios" }],
  ["android", { "X-Android-Package": "app.android", "X-Android-Cert": "ABCD" }],
])("names the app in the headers on %s", async (platform, expectedHeaders) => {
  const { streetView } = setUpStreetView({ platform });
  expect((await streetView.findPanorama(PARIS)).getImageSource(0).headers).toEqual(expectedHeaders);
});

test.each(["ZERO_RESULTS", "REQUEST_DENIED", "OVER_QUERY_LIMIT"])(
  "finds no panorama when the status is %s",
  async (status) => {
    expect(await setUpStreetView({ status }).streetView.findPanorama(PARIS)).toBeNull();
  },
);

test("sends no request without a key", async () => {
  const { adapter, streetView } = setUpStreetView({ keys: {} });
  expect(await streetView.findPanorama(PARIS)).toBeNull();
  expect(adapter).not.toHaveBeenCalled();
});
