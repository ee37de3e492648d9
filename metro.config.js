const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        // Applies only to the files whose `import` statements babel.config.js keeps.
        experimentalImportSupport: true,
        inlineRequires: true,
        // The default list also has "react-native", whose exports load on access.
        nonInlinedRequires: ["react", "react/jsx-runtime"],
      },
    }),
  },
});
