import { pressTestIds, type Scene } from "./scene";

function createScene(name: string, testIds: string[], height?: number): Scene {
  return {
    name,
    height,
    play: () => pressTestIds("settings-button", ...testIds),
  };
}

export default [
  createScene("settings", [], 1320),
  createScene("settings-profile", ["settings-profile"], 1020),
  createScene("settings-theme", ["settings-theme"]),
  createScene("settings-about", ["settings-about"], 1000),
  createScene("settings-privacy", ["settings-about", "about-privacy"]),
  createScene("settings-terms", ["settings-about", "about-terms"]),
  createScene("settings-licenses", ["settings-about", "about-licenses"]),
  createScene("settings-license-text", [
    "settings-about",
    "about-licenses",
    "license-@babel/runtime",
  ]),
  { ...createScene("settings-no-profile", []), user: "noProfile" },
] satisfies Scene[];
