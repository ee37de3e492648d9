// Usage: npm run generate:licenses -- [--check]
// Writes the licence texts of the fonts and of the packages that ship in the app.
//   --check  fails if the committed file is out of date, and writes nothing
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

import packageManifest from "../package.json";

const OUTPUT_PATH = "src/features/settings/licenses.json";

/** Packages whose declared dependencies are build tools, with those that do ship. */
const SHIPPED_DEPENDENCIES: Record<string, string[]> = {
  "@react-native-vector-icons/common": [],
  "react-native": [
    "@babel/runtime",
    "abort-controller",
    "base64-js",
    "invariant",
    "memoize-one",
    "nullthrows",
    "promise",
    "regenerator-runtime",
    "scheduler",
    "stacktrace-parser",
    "whatwg-fetch",
  ],
  "react-native-nitro-sqlite": [],
  "react-native-reanimated": ["react-native-is-edge-to-edge"],
  "react-native-worklets": [],
};

const FONT_FAMILIES = {
  "IBM Plex Sans Arabic": "IBMPlexSansArabic",
  "Noto Naskh Arabic": "NotoNaskhArabic",
};

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

function readManifest(name: string): {
  license: string;
  dependencies?: Record<string, string>;
} {
  return JSON.parse(readFileSync(`node_modules/${name}/package.json`, "utf8"));
}

function listShippedPackages(): string[] {
  const names = new Set(Object.keys(packageManifest.dependencies));
  // Iterating a Set also visits the entries that the loop adds.
  for (const name of names) {
    for (const dependency of SHIPPED_DEPENDENCIES[name] ??
      Object.keys(readManifest(name).dependencies ?? {})) {
      if (!dependency.startsWith("@types/")) names.add(dependency);
    }
  }
  return [...names].sort();
}

function readPackageNotice(name: string): LicenseNotice {
  const { license } = readManifest(name);
  const fileName = readdirSync(`node_modules/${name}`)
    .sort()
    .find((candidate) => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readFileSync(`node_modules/${name}/${fileName}`, "utf8")
    : `Published under the ${license} licence: https://spdx.org/licenses/${license}`;
  return { name, license, text };
}

/** Stores each distinct paragraph once, since most licences differ only in one line. */
function serializeNotices(notices: LicenseNotice[]): string {
  const splitParagraphs = (text: string): string[] =>
    text
      .trim()
      .split(/\n\s*\n/)
      .map((paragraph) => paragraph.trim().replace(/\s+/g, " "));
  const paragraphs = [
    ...new Set(notices.flatMap(({ text }) => splitParagraphs(text))),
  ];
  const packages = notices.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map((paragraph) =>
      paragraphs.indexOf(paragraph),
    ),
  }));
  return `${JSON.stringify({ packages, paragraphs })}\n`;
}

const fontNotices = Object.entries(FONT_FAMILIES).map(([name, fileName]) => ({
  name,
  license: "OFL-1.1",
  text: readFileSync(`assets/fonts/${fileName}-LICENSE.txt`, "utf8"),
}));
const json = serializeNotices([
  ...fontNotices,
  ...listShippedPackages().map(readPackageNotice),
]);

if (!process.argv.includes("--check")) {
  writeFileSync(OUTPUT_PATH, json);
} else if (readFileSync(OUTPUT_PATH, "utf8") !== json) {
  throw new Error(
    `${OUTPUT_PATH} is out of date. Run "npm run generate:licenses".`,
  );
}
