import type { FakeServices } from "../dev/createFakeServices";
import { toLocalDate } from "../src/domain/time/localDate";
import { toLocalTime } from "../src/domain/time/localTime";

/** Returns the times of the loud alarms that the simulated OS holds for `date`. */
export function listRingTimes(services: FakeServices, date: string) {
  return services.alarms.record
    .get()
    .entries.map(({ dueAt }) => dueAt)
    .filter((dueAt) => toLocalDate(dueAt) === date)
    .map(toLocalTime)
    .sort();
}
