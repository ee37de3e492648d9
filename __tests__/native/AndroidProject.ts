import { DOMParser, type Element, onWarningStopParsing } from "@xmldom/xmldom";

import { CODEGEN_DIRECTORY } from "../../scripts/native/paths";
import { listProjectFiles, readProjectFile } from "./projectFiles";

const DIRECTORIES = [
  "android/app/src/main",
  "assets",
  "src",
  CODEGEN_DIRECTORY,
];

interface SourceFile {
  path: string;
  /** Empty for a binary file. */
  text: string;
}

/** An immutable copy of the files that the Android build reads, so that a test can break one. */
export class AndroidProject {
  private readonly files: SourceFile[];

  constructor(files: SourceFile[] = readFiles()) {
    this.files = files;
  }

  listFiles(pathPattern: RegExp): SourceFile[] {
    return this.files.filter(({ path }) => pathPattern.test(path));
  }

  joinTexts(pathPattern: RegExp): string {
    return this.listFiles(pathPattern)
      .map(({ text }) => text)
      .join("\n");
  }

  findFile(pathSuffix: string): SourceFile | undefined {
    return this.files.find(({ path }) => `/${path}`.endsWith(`/${pathSuffix}`));
  }

  getFile(pathSuffix: string): SourceFile {
    const file = this.findFile(pathSuffix);
    if (!file) throw new Error(`No path ends with ${pathSuffix}`);
    return file;
  }

  /** Throws if the file is not well-formed XML. */
  listElements(pathSuffix: string, tagName: string): Element[] {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    const { text } = this.getFile(pathSuffix);
    return [
      ...parser.parseFromString(text, "text/xml").getElementsByTagName(tagName),
    ];
  }

  replaceText(
    pathSuffix: string,
    oldText: string,
    newText: string,
  ): AndroidProject {
    const { path, text } = this.getFile(pathSuffix);
    if (!text.includes(oldText))
      throw new Error(`${path} does not contain ${oldText}`);
    return new AndroidProject([
      ...this.removeFile(path).files,
      { path, text: text.replace(oldText, newText) },
    ]);
  }

  removeFile(pathSuffix: string): AndroidProject {
    const removedFile = this.getFile(pathSuffix);
    return new AndroidProject(
      this.files.filter((file) => file !== removedFile),
    );
  }
}

/** The distinct values of the first capture group of a global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))];
}

export function subtractValues(
  values: string[],
  excludedValues: string[],
): string[] {
  return values.filter((value) => !excludedValues.includes(value));
}

function readFiles(): SourceFile[] {
  return DIRECTORIES.flatMap(listProjectFiles).map((path) => ({
    path,
    text: /\.(java|json|kt|tsx?|xml)$/.test(path) ? readProjectFile(path) : "",
  }));
}
