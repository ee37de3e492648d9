import { RIYADH } from "../../../dev/FakeLocation";
import { createI18n } from "../../../src/core/i18n/createI18n";
import {
  formatLocation,
  formatOffset,
} from "../../../src/core/i18n/prayerText";
import { createDeviceLocation } from "../../../src/domain/prayer/cities";

test.each([
  [null, "Riyadh"],
  [RIYADH, "Riyadh"],
  [{ ...RIYADH, latitude: 25.2 }, "Near Riyadh"],
  [{ ...RIYADH, latitude: 22 }, "My location"],
])("Riyadh with devicePoint %j is formatted as %s", (devicePoint, expected) => {
  const location = { ...createDeviceLocation(RIYADH), devicePoint };

  expect(formatLocation(location, createI18n("en").t, "en")).toBe(expected);
});

test.each([
  [-3, "−3"],
  [0, "0"],
  [3, "+3"],
])("offset %i is formatted as a left-to-right %s", (offset, expected) => {
  expect(formatOffset(offset)).toBe(`\u2066${expected}\u2069`);
});
