import {
  BackHandler,
  Dimensions,
  I18nManager,
  Platform,
  StyleSheet,
  Text,
  TextInput,
  View,
} from "react-native";

type Style = Record<string, unknown>;
type Props = {
  style?: Style;
  dir?: unknown;
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
};

const LOGICAL_EDGES: Record<string, string> = {
  left: "start",
  right: "end",
  Left: "Start",
  Right: "End",
};

/** Patches react-native-web where its layout differs from a phone's. */
export function emulateNativeLayout(direction: "ltr" | "rtl"): void {
  const isRTL = direction === "rtl";
  Object.assign(document.documentElement, {
    dir: direction,
    lang: isRTL ? "ar" : "en",
  });
  // From 0.87 on, gifted-charts needs no native gradient package.
  Object.assign(Platform, {
    constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
  });
  // The original logs an error. A browser has no Back button to report.
  BackHandler.addEventListener = () => ({ remove: () => {} });
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
  transformProps(
    View,
    ({ experimental_backgroundImage: backgroundImage, ...style }) =>
      backgroundImage ? { style: { ...style, backgroundImage } } : {},
  );
  if (!isRTL) return;

  transformProps(TextInput, () => ({ dir: "rtl" }));
  transformProps(Text, (style) => ({
    style: {
      ...convertToLogicalEdges(style),
      textAlign: LOGICAL_EDGES[style.textAlign as string] ?? style.textAlign,
    },
  }));
  transformProps(View, (style) => ({
    // Only compiled styles support pointerEvents "box-none" and keyframes.
    ...(Object.keys(style).some(isPhysicalEdge) &&
      StyleSheet.create({ style: convertToLogicalEdges(style) })),
    ...(style.direction === "ltr" && { dir: "ltr" }),
  }));
}

/** Applies the phone's font size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  for (const component of [Text, TextInput]) {
    transformProps(component, (style, props) => {
      if (props.allowFontScaling === false) return {};
      const scale = Math.min(
        fontScale,
        props.maxFontSizeMultiplier ?? fontScale,
      );
      const scaledEntries = ["fontSize", "lineHeight"]
        .filter((property) => typeof style[property] === "number")
        .map((property) => [property, Number(style[property]) * scale]);
      return { style: { ...style, ...Object.fromEntries(scaledEntries) } };
    });
  }
}

function transformProps(
  component: unknown,
  getOverrides: (style: Style, props: Props) => Props,
): void {
  const forwardRef = component as {
    render: (props: Props, ref: unknown) => unknown;
  };
  const { render } = forwardRef;
  forwardRef.render = (props, ref) =>
    render(
      {
        ...props,
        ...getOverrides(StyleSheet.flatten<Style>([props.style]), props),
      },
      ref,
    );
}

const PHYSICAL_EDGE = /^(left|right)$|Left|Right/;

function isPhysicalEdge(property: string): boolean {
  return PHYSICAL_EDGE.test(property);
}

/** A phone swaps left and right in a right-to-left layout. */
function convertToLogicalEdges(style: Style): Style {
  return Object.fromEntries(
    Object.entries(style).map(([property, value]) => [
      property.replace(PHYSICAL_EDGE, (edge) => LOGICAL_EDGES[edge]),
      value,
    ]),
  );
}
