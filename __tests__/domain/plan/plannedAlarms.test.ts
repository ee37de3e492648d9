import { OFFICE_SCHEDULE } from "../../../dev/sampleData/sampleUser";
import { listPlannedAlarms } from "../../../src/domain/plan/plannedAlarms";
import { EMPTY_SCHEDULE } from "../../../src/domain/schedule/defaults";
import type { PlanInputs } from "../../../src/models/plan";
import {
  createMondayToWednesdaySchedule,
  createOverride,
  createPlanInputs,
  createWeeklySchedule,
  RIYADH_PRAYER_SETTINGS,
  toLocalDateTime,
} from "../../../test/planInputs";
import { parseTime, setTimeZone } from "../../../test/time";

function listAlarms(changes: Partial<PlanInputs>, from: string, wakeCount = 1) {
  return listPlannedAlarms(
    createPlanInputs(changes),
    parseTime(`2027-${from}`),
    wakeCount,
  );
}

/** Formats each alarm as `01-11T07:30 work`. */
function formatAlarms(...parameters: Parameters<typeof listAlarms>) {
  return listAlarms(...parameters).map(
    (alarm) => `${toLocalDateTime(alarm.ringAt).slice(5)} ${alarm.kind}`,
  );
}

describe("wake alarms", () => {
  it("carry the wall-clock time and the start of work, from `from` inclusive", () => {
    expect(listAlarms({}, "01-11T07:30")).toEqual([
      {
        id: "wake-2027-01-11",
        kind: "work",
        planDate: "2027-01-11",
        ringAt: parseTime("2027-01-11T07:30"),
        localDateTime: "2027-01-11T07:30",
        workStartsAt: parseTime("2027-01-11T09:00"),
      },
    ]);
  });

  it("ring on 11–13 and 17–19 January for 3 days on and 3 off", () => {
    const pattern = {
      kind: "rotation" as const,
      startDate: "2027-01-11",
      shiftIds: [1, 1, 1, null, null, null],
    };
    expect(
      formatAlarms(
        { schedule: { ...OFFICE_SCHEDULE, pattern } },
        "01-09T00:00",
        6,
      ),
    ).toEqual([11, 12, 13, 17, 18, 19].map((day) => `01-${day}T07:30 work`));
  });

  it.each([
    ["2027-03-11", "03-14T07:30 work"],
    ["2027-12-14", "12-15T07:30 work"],
  ])("resume after a leave from 9 March to %s", (endDate, expected) => {
    expect(
      formatAlarms(
        { leaves: [{ startDate: "2027-03-09", endDate }] },
        "03-08T12:00",
      ),
    ).toEqual([expected]);
  });

  it("ring on the date before a shift that starts at midnight", () => {
    expect(
      listAlarms(
        { schedule: createWeeklySchedule({ 1: "00:00-08:00" }) },
        "01-10T12:00",
      ),
    ).toMatchObject([
      { planDate: "2027-01-11", localDateTime: "2027-01-10T22:30" },
    ]);
  });

  it("ring once before a first night shift, at the end of the nap", () => {
    expect(
      formatAlarms(
        { schedule: createMondayToWednesdaySchedule("19:00-07:00") },
        "01-11T00:00",
      ),
    ).toEqual(["01-11T17:30 work"]);
  });

  it("ring daily with no work days", () => {
    expect(
      formatAlarms({ schedule: EMPTY_SCHEDULE }, "01-11T12:00", 2),
    ).toEqual(["01-12T07:30 dayOff", "01-13T07:30 dayOff"]);
  });

  it("ring on days off at the chosen time once turned on", () => {
    const schedule = {
      ...OFFICE_SCHEDULE,
      isDayOffAlarmOn: true,
      dayOffWakeTime: "09:15",
    };
    expect(formatAlarms({ schedule }, "01-14T12:00")).toEqual([
      "01-15T09:15 dayOff",
    ]);
  });

  it("are only the single dates when the pattern never rings", () => {
    const schedule = { ...EMPTY_SCHEDULE, isDayOffAlarmOn: false };
    const overrides = [createOverride("2027-06-01", { isAlarmOn: true })];
    expect(formatAlarms({ schedule, overrides }, "01-11T12:00", 30)).toEqual([
      "06-01T07:30 dayOff",
    ]);
  });

  it.each([
    [{ wakeTime: "06:00" }, "01-12T06:00 work"],
    [{ wakeTime: "08:30" }, "01-12T08:30 work"],
    [{ wakeTime: "08:31" }, "01-12T07:30 work"],
    [{ isAlarmOn: false }, "01-13T07:30 work"],
    [{ shiftId: "dayOff" as const }, "01-13T07:30 work"],
    [
      { shiftId: "dayOff" as const, wakeTime: "10:00", isAlarmOn: true },
      "01-12T10:00 dayOff",
    ],
  ])("follow the override %j of 12 January", (changes, expected) => {
    expect(
      formatAlarms(
        { overrides: [createOverride("2027-01-12", changes)] },
        "01-11T12:00",
      ),
    ).toEqual([expected]);
  });

  it("rank an override above leave, leave above Ramadan hours, and those above the pattern", () => {
    const shifts = [
      {
        ...OFFICE_SCHEDULE.shifts[0],
        ramadanStartTime: "10:00",
        ramadanEndTime: "15:00",
      },
    ];
    const changes = {
      schedule: { ...OFFICE_SCHEDULE, shifts },
      leaves: [{ startDate: "2027-02-09", endDate: "2027-02-10" }],
      overrides: [
        createOverride("2027-02-10", { shiftId: 1, wakeTime: "07:00" }),
      ],
    };
    expect(formatAlarms(changes, "02-07T00:00", 3)).toEqual([
      "02-07T07:30 work",
      "02-08T08:30 work",
      "02-10T07:00 work",
    ]);
  });
});

describe("wake alarms at a clock change in New York", () => {
  beforeEach(() => setTimeZone("America/New_York"));

  it.each([
    ["skipped time when the clock jumps", "02:30", "03-14", "03:00-04:00"],
    ["repeated time once", "01:30", "11-07", "01:30-04:00"],
  ])("ring a %s", (_name, dayOffWakeTime, date, expected) => {
    const [alarm, nextAlarm] = listAlarms(
      { schedule: { ...EMPTY_SCHEDULE, dayOffWakeTime } },
      `${date}T00:00`,
      2,
    );
    expect(alarm.ringAt).toBe(parseTime(`2027-${date}T${expected}`));
    expect(nextAlarm.planDate).not.toBe(alarm.planDate);
  });

  it("keep 90 elapsed minutes before work across the jump", () => {
    expect(
      formatAlarms(
        { schedule: createWeeklySchedule({ 0: "04:00-12:00" }) },
        "03-14T00:00",
      ),
    ).toEqual(["03-14T01:30 work"]);
  });

  it("are an instant in the second pass through the repeated hour", () => {
    expect(
      listAlarms(
        { schedule: createWeeklySchedule({ 0: "03:00-11:00" }) },
        "11-07T00:00",
      ),
    ).toMatchObject([
      { ringAt: parseTime("2027-11-07T01:30-05:00"), localDateTime: null },
    ]);
  });
});

describe("Suhoor and Fajr alarms", () => {
  const prayerSettings = RIYADH_PRAYER_SETTINGS;
  const fajrWakeSettings = { ...prayerSettings, isFajrWakeOn: true };

  it("register Suhoor for 04:27 on the evening before Ramadan, and keep the work alarm", () => {
    expect(formatAlarms({ prayerSettings }, "02-07T18:00")).toEqual([
      "02-08T04:27 suhoor",
      "02-08T07:30 work",
    ]);
  });

  it("have no Suhoor on Eid", () => {
    expect(formatAlarms({ prayerSettings }, "03-08T18:00")).toEqual([
      "03-09T07:30 work",
    ]);
  });

  it.each([
    ["19:00-07:00", "02-09T17:30 work"],
    ["05:00-13:00", "02-09T03:30 work"],
  ])("omit Suhoor for someone who is up for %s", (timeRange, expected) => {
    expect(
      formatAlarms(
        {
          prayerSettings,
          schedule: createMondayToWednesdaySchedule(timeRange),
        },
        "02-08T18:00",
      ),
    ).toEqual([expected]);
  });

  it("ring for Suhoor after a day off's planned wake, which has no alarm", () => {
    expect(
      formatAlarms(
        {
          prayerSettings,
          schedule: createMondayToWednesdaySchedule("05:00-13:00"),
        },
        "02-10T18:00",
      )[0],
    ).toBe("02-11T04:26 suhoor");
  });

  it("ring for Fajr when asked to", () => {
    expect(
      formatAlarms({ prayerSettings: fajrWakeSettings }, "01-11T12:00"),
    ).toEqual(["01-12T05:17 fajr", "01-12T07:30 work"]);
  });

  it("omit Fajr during a shift", () => {
    expect(
      formatAlarms(
        {
          prayerSettings: fajrWakeSettings,
          schedule: createMondayToWednesdaySchedule("19:00-07:00"),
        },
        "01-11T18:00",
      ),
    ).toEqual(["01-12T17:30 work"]);
  });

  it("cover 60 days when no wake alarm is on", () => {
    const schedule = { ...EMPTY_SCHEDULE, isDayOffAlarmOn: false };
    expect(
      listAlarms(
        { prayerSettings: fajrWakeSettings, schedule },
        "05-01T12:00",
        30,
      ),
    ).toHaveLength(60);
  });
});
