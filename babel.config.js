module.exports = {
  presets: ["babel-preset-expo"],
  // Drizzle's generated migrations import their .sql files as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
  // Jest runs CommonJS, which has no import().
  env: { test: { plugins: ["dynamic-import-node"] } },
};
