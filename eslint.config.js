const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

// A layer may import only the layers after it.
const LAYERS = [
  ["app"],
  ["src/screens"],
  ["src/features"],
  ["src/state", "src/components"],
  ["src/services"],
  ["src/db", "src/api"],
  ["src/theme", "src/locales"],
  ["src/lib"],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "Imports point one way; see docs/architecture.md.",
}));

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "**/dist",
    "**/ios",
    "**/android",
    "server",
    "scripts/geodata/node_modules",
    "src/api/schema.d.ts",
    "src/db/migrations",
  ]),
  expoConfig,
  // The rule is for bundled code; Node runs the app configuration.
  { files: ["**/app.config.ts"], rules: { "expo/no-dynamic-env-var": "off" } },
  // Its packages are installed only by `npm run build:geodata`.
  { files: ["scripts/geodata/**"], rules: { "import/no-unresolved": "off" } },
  {
    files: ["*.js", "dev/*.js", "test/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.ts", "app/**", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: ["index.ts", "app", "src"],
              from: ["dev", "test", "e2e", "benchmarks"],
              message: "Product code must work with this directory deleted.",
            },
            {
              target: "src/components",
              from: ["src/state", "src/db", "src/api"],
              message: "Design-system components have no knowledge of the journal.",
            },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message: "The barrel adds 2 MB; import lucide-react-native/icons/<name>.",
            },
            { name: "date-fns", message: "Metro keeps the whole barrel; import date-fns/<name>." },
            {
              name: "react-native",
              importNames: ["Alert"],
              message: "Confirmations use ConfirmDialog.",
            },
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        ...["Buffer", "crypto", "document", "localStorage"].map((name) => ({
          name,
          message: "This global does not exist on a phone.",
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...["DisplayNames", "RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"].map(
          (property) => ({ object: "Intl", property, message: "Hermes does not implement it." }),
        ),
        { property: "toSorted", message: "Hermes does not implement it; sort a copy." },
        { property: "throwIfAborted", message: "React Native's AbortSignal lacks it." },
      ],
    },
  },
  {
    files: ["index.ts", "{app,src,dev,scripts,benchmarks}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
]);
