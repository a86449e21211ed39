import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.roamink.journal";
const PHOTO_USAGE_TEXT =
  "Roamink reads where and when your photos were taken, to put them on your map. It never changes your library.";

type ReadSetting = (name: string) => string;

/** Builds the Expo configuration; `readSetting` returns the value of a required build setting. */
export function createAppConfig(readSetting: ReadSetting): ExpoConfig {
  return {
    name: "Roamink",
    slug: "roamink",
    version: "1.0.0",
    scheme: APPLICATION_ID,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${__dirname}/assets/images/icon.png`,
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${__dirname}/assets/images/adaptive-icon.png`,
        backgroundColor: "#0E6470",
      },
      blockedPermissions: [
        "android.permission.ACCESS_COARSE_LOCATION",
        "android.permission.ACCESS_FINE_LOCATION",
        "android.permission.READ_MEDIA_AUDIO",
        "android.permission.READ_MEDIA_VIDEO",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      "expo-sqlite",
      [
        "@react-native-community/datetimepicker",
        { android: { datePicker: { colorAccent: { light: "#0E6470", dark: "#5CC2CE" } } } },
      ],
      // The plugin's backup rules would leave the journal behind when the user changes phone.
      // Without them the token is copied too, but only as ciphertext whose key stays on the phone.
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
      [
        "expo-splash-screen",
        {
          image: `${__dirname}/assets/images/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: "#FBF9F5",
          dark: { backgroundColor: "#101314" },
        },
      ],
      [
        "react-native-maps",
        {
          iosGoogleMapsApiKey: readSetting("GOOGLE_MAPS_IOS_API_KEY"),
          androidGoogleMapsApiKey: readSetting("GOOGLE_MAPS_ANDROID_API_KEY"),
        },
      ],
      [
        "expo-media-library",
        {
          photosPermission: PHOTO_USAGE_TEXT,
          savePhotosPermission: false,
          isAccessMediaLocationEnabled: true,
          granularPermissions: ["photo"],
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: PHOTO_USAGE_TEXT,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
    ],
    extra: {
      apiUrl: readSetting("EXPO_PUBLIC_API_URL"),
      streetView: {
        iosApiKey: process.env.GOOGLE_STREET_VIEW_IOS_API_KEY,
        androidApiKey: process.env.GOOGLE_STREET_VIEW_ANDROID_API_KEY,
        androidCertificateSha1: process.env.ANDROID_CERTIFICATE_SHA1,
      },
    },
  };
}

function readRequiredSetting(name: string): string {
  const value = process.env[name];
  if (!value)
    throw new Error(`${name} is not set. A release build needs it; see docs/phone-builds.md.`);
  return value;
}

export default (): ExpoConfig => createAppConfig(readRequiredSetting);
