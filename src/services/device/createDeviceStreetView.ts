import { create } from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { STREET_IMAGE_SIZE, type StreetView } from "../StreetView";
import { readAppConfig } from "./readAppConfig";

const BASE_URL = "https://maps.googleapis.com/maps/api/streetview";
const SEARCH_RADIUS_METRES = 100;
const TIMEOUT_MS = 10_000;

/** The headers name the app, so that the key can be restricted to it. */
function readCredentials(): { key?: string; headers: Record<string, string> } {
  const { iosApiKey, androidApiKey, androidCertificateSha1 = "" } = readAppConfig().streetView;
  const { ios, android } = Constants.expoConfig ?? {};
  if (Platform.OS === "ios") {
    return { key: iosApiKey, headers: { "X-Ios-Bundle-Identifier": ios?.bundleIdentifier ?? "" } };
  }
  return {
    key: androidApiKey,
    headers: {
      "X-Android-Package": android?.package ?? "",
      "X-Android-Cert": androidCertificateSha1.replaceAll(":", ""),
    },
  };
}

/** Uses the Street View Static API, whose metadata request is free. */
export function createDeviceStreetView(client = create({ timeout: TIMEOUT_MS })): StreetView {
  const { key, headers } = readCredentials();
  return {
    async findPanorama({ latitude, longitude }) {
      if (!key) return null;
      const location = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
      const params = { location, radius: SEARCH_RADIUS_METRES, key };
      const metadata = await client.get<{ status?: string }>(`${BASE_URL}/metadata`, {
        params,
        headers,
      });
      if (metadata.data.status !== "OK") return null;

      const size = `${STREET_IMAGE_SIZE.width}x${STREET_IMAGE_SIZE.height}`;
      return {
        getImageSource: (heading) => ({
          uri: client.getUri({
            url: BASE_URL,
            params: { ...params, size, heading, return_error_code: true },
          }),
          headers,
        }),
      };
    },
  };
}
