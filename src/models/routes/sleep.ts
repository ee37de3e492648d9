import type { SleepDraft } from "../sleep";

export type SleepRouteParams = {
  SleepNow: undefined;
  NightEditor: SleepDraft;
};
