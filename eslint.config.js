const reactNativeConfig = require("@react-native/eslint-config/flat");
const importSortPlugin = require("eslint-plugin-simple-import-sort");

module.exports = [
  { ignores: ["**/build/", "coverage/", "ios/Pods/", "vendor/"] },
  ...reactNativeConfig.map((config) =>
    config.files?.includes("**/*.ts")
      ? { ...config, files: [...config.files, "**/*.mts"] }
      : config,
  ),
  {
    plugins: { "simple-import-sort": importSortPlugin },
    rules: {
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      "no-empty": "error",
      "no-nested-ternary": "error",
      // Formatting is Prettier's job.
      curly: "off",
    },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx,mts}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["__tests__/**/*.test.{ts,tsx}"],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*"] }],
    },
  },
];
