import { fontFamilies } from "../../src/components/theme/tokens";
import { ALARM_SOUNDS } from "../../src/models/notification";
import { AndroidProject, listCaptures, subtractValues } from "./AndroidProject";

/** Defined by react-native-android-widget. */
const LIBRARY_RESOURCES = ["layout/rn_widget"];

const realProject = new AndroidProject();

/** Each resource as "type/name". Gradle merges assets/sounds into res. */
function listDefinedResources(project: AndroidProject): string[] {
  return project
    .listFiles(/\/res\/|^assets\/sounds\//)
    .flatMap(({ path, text }) => {
      const [directory, fileName] = path.split("/").slice(-2);
      const [type] = directory.split("-");
      if (type !== "values")
        return [
          `${type}/${fileName.split(".")[0]}`,
          ...listCaptures(text, /@\+(id\/\w+)/g),
        ];
      return project
        .listElements(path, "*")
        .map((element) => `${element.tagName}/${element.getAttribute("name")}`);
    });
}

function findMissingResources(project: AndroidProject): string[] {
  const kotlinReferences = listCaptures(
    project.joinTexts(/\.kt$/),
    /(?<!android\.)\bR\.(\w+\.\w+)/g,
  ).map((reference) => reference.replace(".", "/"));
  const xmlReferences = listCaptures(
    project.joinTexts(/\.xml$/),
    /@(\w+\/[\w.]+)/g,
  );
  return subtractValues(
    [...new Set([...kotlinReferences, ...xmlReferences])],
    [...listDefinedResources(project), ...LIBRARY_RESOURCES],
  );
}

/** JavaScript names the sounds and the notification icon, where the shrinker cannot see them. */
function findShrinkableResources(project: AndroidProject): string[] {
  const sounds = project
    .listFiles(/\.wav$/)
    .flatMap(({ path }) => listCaptures(path, /(raw\/\w+)/g));
  const icons = listCaptures(
    project.joinTexts(/\.tsx?$/),
    /smallIcon: "(\w+)"/g,
  ).map((name) => `drawable/${name}`);
  return subtractValues(
    [...sounds, ...icons],
    listCaptures(project.getFile("app_bukoor_keep.xml").text, /@([\w/]+)/g),
  );
}

function findUnplayableSounds(project: AndroidProject): string[] {
  const { text } = project.getFile("RingPlayer.kt");
  return [...ALARM_SOUNDS, "chime"].filter(
    (sound) => !text.includes(`"${sound}" to R.raw.${sound},`),
  );
}

function findMissingFonts(project: AndroidProject): string[] {
  const families = new Set([
    ...Object.values(fontFamilies),
    ...listCaptures(project.joinTexts(/\.kt$/), /"fonts\/(.+)\.ttf"/g),
  ]);
  return [...families].filter(
    (family) => !project.findFile(`assets/fonts/${family}.ttf`),
  );
}

function findUntranslatedStrings(project: AndroidProject): string[] {
  function listNames(directory: string, textPattern: RegExp): string[] {
    return project
      .listElements(`${directory}/strings.xml`, "string")
      .filter((element) => textPattern.test(element.textContent ?? ""))
      .map((element) => String(element.getAttribute("name")));
  }
  const englishNames = listNames("values", /[a-z]/);
  const arabicNames = listNames("values-ar", /[\u0621-\u064a]/);
  return [
    ...subtractValues(englishNames, arabicNames),
    ...subtractValues(arabicNames, englishNames),
  ];
}

describe("XML files", () => {
  test("are all well-formed", () => {
    for (const { path } of realProject.listFiles(/\.xml$/))
      expect(realProject.listElements(path, "*")).not.toHaveLength(0);
  });

  test("the check detects an unclosed element", () => {
    const project = realProject.replaceText("themes.xml", "</style>", "");
    expect(() => project.listElements("themes.xml", "*")).toThrow(/mismatch/);
  });
});

describe("referenced resources", () => {
  test("all exist", () => {
    expect(findMissingResources(realProject)).toEqual([]);
  });

  test.each([
    ["siren.wav", "raw/siren"],
    ["ic_launcher.xml", "mipmap/ic_launcher"],
    ["widget_wide_preview.xml", "drawable/widget_wide_preview"],
  ])("the check detects the removal of %s", (fileName, resource) => {
    expect(findMissingResources(realProject.removeFile(fileName))).toEqual([
      resource,
    ]);
  });

  test("the check detects a view id that only Kotlin has", () => {
    const project = realProject.replaceText(
      "alarm_panel.xml",
      "id/alarm_title",
      "id/title",
    );
    expect(findMissingResources(project)).toEqual(["id/alarm_title"]);
  });
});

describe("resources that JavaScript names", () => {
  test("are all kept by the shrinker", () => {
    expect(findShrinkableResources(realProject)).toEqual([]);
  });

  test.each(["raw/prayer", "drawable/ic_notification"])(
    "the check detects that %s is not kept",
    (resource) => {
      const project = realProject.replaceText(
        "app_bukoor_keep.xml",
        `@${resource},`,
        "",
      );
      expect(findShrinkableResources(project)).toEqual([resource]);
    },
  );
});

describe("alarm sounds", () => {
  test("are all known to the native player", () => {
    expect(findUnplayableSounds(realProject)).toEqual([]);
  });

  test("the check detects a name mapped to another sound", () => {
    const project = realProject.replaceText(
      "RingPlayer.kt",
      "R.raw.siren",
      "R.raw.bells",
    );
    expect(findUnplayableSounds(project)).toEqual(["siren"]);
  });
});

describe("referenced fonts", () => {
  test("all exist", () => {
    expect(findMissingFonts(realProject)).toEqual([]);
  });

  test("the check detects a missing file", () => {
    const project = realProject.removeFile(`${fontFamilies.naskh}.ttf`);
    expect(findMissingFonts(project)).toEqual([fontFamilies.naskh]);
  });
});

describe("strings", () => {
  test("all exist in English and Arabic", () => {
    expect(findUntranslatedStrings(realProject)).toEqual([]);
  });

  test("the check detects English text in the Arabic file", () => {
    const project = realProject.replaceText(
      "values-ar/strings.xml",
      "بُكور",
      "Bukoor",
    );
    expect(findUntranslatedStrings(project)).toEqual(["app_name"]);
  });
});
