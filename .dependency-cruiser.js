/** Top-level directories of src/. Each may import only those after it. */
const LAYERS = [
  "app",
  "navigation",
  "features",
  "components",
  "atoms",
  "core",
  "domain",
  "models",
];

const NATIVE_ONLY_PACKAGES = [
  "@notifee/",
  "@react-native-async-storage/",
  "@react-native-community/",
  "react-native-android-widget",
  "react-native-config",
  "react-native-image-picker",
  "react-native-keychain",
  "react-native-localize",
  "react-native-nitro-",
  "react-native-sound",
  "react-native-vision-camera",
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join("|")})/` },
}));

const rules = [
  ...layerRules,
  { name: "no-cycles", from: {}, to: { circular: true } },
  {
    name: "features-are-independent",
    from: { path: "^src/features/([^/]+)/" },
    to: { path: "^src/features/", pathNot: "^src/features/$1/" },
  },
  {
    name: "release-excludes-dev-and-test",
    from: { path: "^(src/|index\\.js)" },
    to: { path: "^(dev|test|__tests__|scripts)/" },
  },
  {
    name: "domain-is-pure",
    from: { path: "^src/domain/" },
    to: { path: "node_modules/(react|@react|jotai|i18next)" },
  },
  {
    name: "native-libraries-stay-in-device-adapters",
    from: {
      path: "^src/",
      pathNot: "^src/(core/platform/device|features/widget)/",
    },
    to: { path: `node_modules/(${NATIVE_ONLY_PACKAGES.join("|")})` },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    doNotFollow: { path: "node_modules" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default"],
    },
  },
};
