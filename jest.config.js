const expoPreset = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "\\.?expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "lucide-react-native",
  "uuid",
  "p-",
  "yocto-queue",
  "make-plural",
];

module.exports = {
  preset: "jest-expo",
  testEnvironment: "@shopify/react-native-skia/jestEnv.js",
  resolver: "react-native-worklets/jest/resolver.js",
  roots: ["app", "src", "dev", "test"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup.js",
    "@shopify/react-native-skia/jestSetup.js",
  ],
  setupFilesAfterEnv: ["./test/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  testTimeout: 120_000,
};
