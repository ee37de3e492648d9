import { Config } from "react-native-config";

type VariableName =
  "PUSH_ENDPOINT_URL" | "VISION_ENDPOINT_URL" | "VISION_MODEL";

/** Reads a variable that the build took from `.env`. Null if it is unset or empty. */
export function getBuildVariable(name: VariableName): string | null {
  return Config[name]?.trim() || null;
}
