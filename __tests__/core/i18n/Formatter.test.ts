import { createI18n } from "../../../src/core/i18n/createI18n";
import { Formatter } from "../../../src/core/i18n/Formatter";

const english = new Formatter(createI18n("en").t, false);
const arabic = new Formatter(createI18n("ar").t, true);

test.each([
  ["00:05", "12:05\u00a0AM"],
  ["07:30", "7:30\u00a0AM"],
  ["12:00", "12:00\u00a0PM"],
  ["23:45", "11:45\u00a0PM"],
])("a 12-hour clock shows %s as %s", (time, expected) => {
  expect(english.formatTime(time)).toBe(expected);
});

test.each([
  [0, "0 min"],
  [59.7, "1 h"],
  [450, "7 h 30 min"],
])("%d minutes are shown as %s", (durationMin, expected) => {
  expect(english.formatDuration(durationMin)).toBe(
    expected.replaceAll(" ", "\u00a0"),
  );
});

test.each([
  ["2027-01-10", "Yesterday"],
  ["2027-01-11", "Today"],
  ["2027-01-12", "Tomorrow"],
  ["2027-01-17", "Sunday"],
  ["2027-01-18", "Mon 18 January"],
])("on 2027-01-11, %s is shown as %s", (date, expected) => {
  expect(english.formatRelativeDate(date, "2027-01-11")).toBe(expected);
});

test("an Arabic date uses the digits 0–9", () => {
  expect(arabic.formatDate("2027-02-15")).toBe("الاثنين 15 فبراير");
});

test.each([
  [5, "5\u00a0دقائق"],
  [40, "40\u00a0دقيقة"],
  [60, "ساعة"],
  [148, "ساعتين و28\u00a0دقيقة"],
])("Arabic spells out %d minutes", (durationMin, expected) => {
  expect(arabic.formatDuration(durationMin)).toBe(expected);
});

test("Arabic abbreviates a short duration", () => {
  expect(arabic.formatShortDuration(360)).toBe("6\u00a0س");
});
