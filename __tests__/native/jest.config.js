module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/__tests__/native"],
  testMatch: ["**/*.test.ts"],
  globalSetup: "<rootDir>/scripts/native/generateSpecs.ts",
};
