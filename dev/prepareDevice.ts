import { Database } from "../src/core/database/Database";
import { getDirection } from "../src/core/i18n/createI18n";
import { savePreferences } from "../src/core/preferencesStorage";
import type { Language, ThemeMode } from "../src/models/preferences";
import type { FakeServices } from "./createFakeServices";
import { seedOfficeWorker } from "./sampleData/sampleUser";

/** The state of the simulated phone when a test or scene launches the app. */
export interface DeviceSetup {
  /** Local date and time, e.g. `2027-01-11T07:30`. Defaults to `SAMPLE_TIME`. */
  time?: string;
  /** `new` starts at onboarding; `noProfile` has left it unfinished. */
  user?: "officeWorker" | "new" | "noProfile";
  language?: Language;
  themeMode?: ThemeMode;
  /** Adds data and configures stand-ins, after `user` has been stored. */
  seed?: (database: Database, services: FakeServices) => unknown;
}

export async function prepareDevice(
  services: FakeServices,
  {
    user = "officeWorker",
    language = "en",
    themeMode = "system",
    seed,
  }: DeviceSetup,
): Promise<void> {
  const database = new Database(services.sqlite);
  services.system.state.update({ direction: getDirection(language) });
  await savePreferences(services, {
    language,
    themeMode,
    isOnboardingClosed: user !== "new",
  });
  if (user === "officeWorker") seedOfficeWorker(database);
  await seed?.(database, services);
}
