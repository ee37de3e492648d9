import { logError } from "../logError";
import type { AppServices } from "../platform/AppServices";

const RELOAD_KEY = "utcOffsetReload";
const MIN_RELOAD_INTERVAL_MS = 60_000;

/** Hermes keeps the old offset in `Date` after a time zone change, until it is reloaded. */
export function hasStaleUtcOffset({
  clock,
  system,
}: Pick<AppServices, "clock" | "system">): boolean {
  const runtimeOffsetMin = -new Date(clock.getTime()).getTimezoneOffset();
  return runtimeOffsetMin !== system.getUtcOffsetMinutes();
}

/** Limits its rate, so that a mismatch that survives the reload cannot cause a loop. */
export async function reloadIfOffsetIsStale(
  services: Pick<AppServices, "clock" | "system" | "keyValueStore">,
): Promise<void> {
  if (!hasStaleUtcOffset(services)) return;
  const { clock, system, keyValueStore } = services;
  try {
    const reloadedAt = Number(await keyValueStore.getItem(RELOAD_KEY));
    if (Math.abs(clock.getTime() - reloadedAt) < MIN_RELOAD_INTERVAL_MS) return;
    await keyValueStore.setItem(RELOAD_KEY, String(clock.getTime()));
    system.reloadApp();
  } catch (error) {
    logError("reloadIfOffsetIsStale", error);
  }
}
