import path from "node:path";

import { type PBXGroup, XcodeProject } from "@bacons/xcode";

import { PROJECT_DIRECTORY } from "../../scripts/native/paths";
import { listProjectFiles, readProjectFile } from "./projectFiles";

export const LANGUAGES = ["en", "ar"];

export const project = XcodeProject.open(
  path.join(PROJECT_DIRECTORY, "ios/Bukoor.xcodeproj/project.pbxproj"),
);
export const appTarget = project.rootObject.getMainAppTarget("ios")!;
export const infoPlist = appTarget.getDefaultConfiguration().getInfoPlist();

export function listIosFiles(pattern: RegExp): string[] {
  return listProjectFiles("ios/Bukoor").filter((file) => pattern.test(file));
}

/** Omits line comments, so that only code can satisfy a check. */
export function readCode(filePath: string): string {
  return readProjectFile(filePath).replace(/^\s*\/\/.*$/gm, "");
}

/** The first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** The sorted project-relative paths in a build phase, one per localization. */
export function listBuildFiles(phase: "sources" | "resources"): string[] {
  const { files } = (
    phase === "sources"
      ? appTarget.getSourcesBuildPhase()
      : appTarget.getResourcesBuildPhase()
  ).props;
  const builtIds = files.map((buildFile) => buildFile.props.fileRef?.uuid);
  return listFileReferences(project.rootObject.props.mainGroup, "ios")
    .filter(
      ({ id, groupId }) => builtIds.includes(id) || builtIds.includes(groupId),
    )
    .map(({ filePath }) => filePath)
    .sort();
}

/** The library's `getRealPath` throws for a localized file, whose parent is a variant group. */
function listFileReferences(
  group: PBXGroup,
  directory: string,
): { id: string; groupId: string; filePath: string }[] {
  return group.props.children.flatMap((child) => {
    const filePath = path.join(directory, child.props.path ?? "");
    return "children" in child.props
      ? listFileReferences(child as PBXGroup, filePath)
      : { id: child.uuid, groupId: group.uuid, filePath };
  });
}
