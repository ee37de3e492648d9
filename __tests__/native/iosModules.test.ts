import { codegenConfig } from "../../package.json";
import { CODEGEN_DIRECTORY } from "../../scripts/native/paths";
import { listCaptures, listIosFiles, readCode } from "./iosProject";
import { readProjectFile } from "./projectFiles";

const ANDROID_ONLY_MODULES = ["NativeWidgetRefresh"];

const { modulesProvider } = codegenConfig.ios;
const schema = JSON.parse(readProjectFile(`${CODEGEN_DIRECTORY}/schema.json`));
const specHeader = readProjectFile(
  `${CODEGEN_DIRECTORY}/ios/BukoorSpec/BukoorSpec.h`,
);
const swiftCode = listIosFiles(/\.swift$/)
  .map(readCode)
  .join("\n");

/** The instance method signatures in Objective-C `code`, with normalized whitespace. */
function listSignatures(code: string): string[] {
  return listCaptures(code, /^(- \([^;{]+)[;{]/gm).map((signature) =>
    signature.replace(/\s+/g, " ").trim(),
  );
}

function getHeaderBlock(opening: string): string {
  return specHeader.match(new RegExp(`${opening} [^]*?@end`))![0];
}

/** The body of the top-level Swift declaration that starts with `opening`. */
function getSwiftBlock(opening: string): string {
  const startIndex = swiftCode.indexOf(opening);
  if (startIndex < 0) throw new Error(`No Swift file contains "${opening}".`);
  return swiftCode.slice(startIndex, swiftCode.indexOf("\n}", startIndex));
}

it("names a provider class for every spec that iOS loads", () => {
  expect(Object.keys(modulesProvider).sort()).toEqual(
    Object.keys(schema.modules)
      .filter((name) => !ANDROID_ONLY_MODULES.includes(name))
      .sort(),
  );
});

describe.each(Object.entries(modulesProvider))("%s", (name, className) => {
  const code = readCode(listIosFiles(new RegExp(`/${className}\\.mm$`))[0]);

  it("is provided under its name with its own JSI class", () => {
    expect(code).toMatch(
      new RegExp(`@interface ${className} : \\w+ <${name}Spec\\b`),
    );
    expect(code).toContain(`@implementation ${className}\n`);
    expect(code).toContain(`return @"${name}";`);
    expect(code).toContain(`make_shared<facebook::react::${name}SpecJSI>`);
  });

  it("implements every generated method with the same signature", () => {
    const expected = listSignatures(getHeaderBlock(`@protocol ${name}Spec`));

    expect(expected).not.toEqual([]);
    expect(listSignatures(code)).toEqual(expect.arrayContaining(expected));
  });

  it("emits exactly the generated events", () => {
    expect(listCaptures(code, /\[self (emit\w+)/g)).toEqual(
      listCaptures(
        getHeaderBlock(`@interface ${name}SpecBase`),
        /\)(emit\w+)/g,
      ),
    );
  });

  it("calls exactly the class methods that its Swift class exports", () => {
    const swiftClassName = `${name.replace(/^Native/, "")}Module`;
    const calledSelectors = listCaptures(
      code,
      new RegExp(`\\[${swiftClassName} ([^\\]]+)\\]`, "g"),
    ).map((message) => message.match(/\w+:/g)?.join("") ?? message);
    const exportedSelectors = listCaptures(
      getSwiftBlock(`@objc(${swiftClassName})`),
      /@objc\(([\w:]+)\)\s+static /g,
    );

    expect(calledSelectors).not.toEqual([]);
    expect(calledSelectors.sort()).toEqual(exportedSelectors.sort());
  });
});

it("gives each exported Swift method one selector part per parameter", () => {
  const methods = [
    ...swiftCode.matchAll(/@objc\(([\w:]+)\)\s+static func \w+\(([^)]*)\)/g),
  ];
  const mismatches = methods.filter(
    ([, selector, parameters]) =>
      selector.split(":").length !== parameters.split(":").length,
  );

  expect(methods).not.toEqual([]);
  expect(mismatches.map(([, selector]) => selector)).toEqual([]);
});

it("creates promises with the initializer that Swift exports", () => {
  const header = readCode("ios/Bukoor/Support/SwiftModules.h");
  const [message] = listCaptures(header, /\[\[ModulePromise alloc\] (.+)\]/g);

  expect(getSwiftBlock("@objc(ModulePromise)")).toContain(
    `@objc(${message.match(/\w+:/g)!.join("")})`,
  );
});

describe("values that cross the bridge as JSON", () => {
  function listSpecFields(moduleName: string, typeName: string): string[] {
    const { properties } = schema.modules[moduleName].aliasMap[typeName];
    return properties.map(
      (field: {
        name: string;
        optional: boolean;
        typeAnnotation: { type: string };
      }) =>
        field.optional || field.typeAnnotation.type === "NullableTypeAnnotation"
          ? `${field.name}?`
          : field.name,
    );
  }

  function listSwiftFields(structName: string): string[] {
    const block = getSwiftBlock(`struct ${structName}:`);
    return [...block.matchAll(/^ {2}let (\w+): [^?\n]+(\??)$/gm)].map(
      ([, name, optionalMark]) => name + optionalMark,
    );
  }

  it.each([
    ["AlarmRequest", "NativeWakeAlarm", "NativeAlarmRequest"],
    ["HeldUpload", "NativeBuddyPush", "NativeHeldUpload"],
  ])(
    "%s decodes only fields of its spec",
    (structName, moduleName, typeName) => {
      const fields = listSwiftFields(structName);

      expect(fields).not.toEqual([]);
      expect(listSpecFields(moduleName, typeName)).toEqual(
        expect.arrayContaining(fields),
      );
    },
  );

  it.each([
    ["AlarmSnapshot", "NativeWakeAlarm", "NativeAlarmSnapshot"],
    ["HeldRequest", "NativeWakeAlarm", "NativeHeldRequest"],
    ["AlarmEvent", "NativeWakeAlarm", "NativeAlarmEvent"],
    ["AlarmCondition", "NativeWakeAlarm", "NativeAlarmCondition"],
    ["StoreProduct", "NativeStoreBilling", "NativeProduct"],
    ["StorePurchase", "NativeStoreBilling", "NativePurchase"],
  ])(
    "%s encodes every field of its spec",
    (structName, moduleName, typeName) => {
      expect(listSwiftFields(structName).sort()).toEqual(
        listSpecFields(moduleName, typeName).sort(),
      );
    },
  );
});
