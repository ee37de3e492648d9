import { spawnSync } from "node:child_process";

import example from "../../../dev/plan/example.json";
import { parseScenario } from "../../../dev/plan/scenario";

const [shift] = example.shifts;

function runCommand(filePath: string) {
  return spawnSync("npm", ["run", "-s", "plan", "--", filePath], {
    encoding: "utf8",
    env: { ...process.env, TZ: "Asia/Dubai" },
  });
}

function parseExample(changes: object) {
  return parseScenario(JSON.stringify({ ...example, ...changes }));
}

describe("the plan command", () => {
  it("prints only JSON, in the time zone of TZ", () => {
    const { targets, items } = JSON.parse(
      runCommand("dev/plan/example.json").stdout,
    );
    expect(targets).toEqual({
      kcal: 2759,
      proteinG: 128,
      waterMl: 2800,
      idealWeightKg: 71.3,
    });
    expect(items.slice(0, 2)).toEqual([
      { type: "wake", plannedAt: "2027-01-11T07:30:00+04:00" },
      {
        type: "meal",
        slot: "breakfast",
        plannedAt: "2027-01-11T08:00:00+04:00",
        kcal: expect.any(Number),
        proteinG: expect.any(Number),
      },
    ]);
    expect(items).toContainEqual({
      type: "prayer",
      prayerName: "dhuhr",
      plannedAt: "2027-01-11T13:01:00+04:00",
    });
  });

  it("reports a failure on stderr with exit status 1", () => {
    expect(runCommand("missing.json")).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringContaining("missing.json: ENOENT"),
    });
  });
});

describe("parseScenario", () => {
  it("reads typed variants as the clean values", () => {
    const changes = {
      profile: { ...example.profile, goal: " Keep ", weightKg: "٨٠٫٠" },
      shifts: [{ ...shift, weekday: "1", startTime: "9:00", endTime: "١٧:٠٠" }],
    };
    expect(parseExample(changes)).toEqual(parseExample({}));
  });

  it("treats workouts and location as optional", () => {
    expect(
      parseExample({ workouts: undefined, location: undefined }).inputs,
    ).toMatchObject({ workouts: [], prayerSettings: { location: null } });
  });

  it.each([
    [{ dayCount: 3661 }, "dayCount: Expected a number from 1 to 3660"],
    [{ dayCount: 1.5 }, "dayCount: Expected integer"],
    [{ startDate: "2027-02-30" }, "startDate: Expected an existing date"],
    [{ workout: [] }, "Unrecognized key(s) in object: 'workout'"],
    [
      { profile: { ...example.profile, activity: 1.5 } },
      "profile.activity: Expected one of 1.2, 1.375",
    ],
    [
      { profile: { ...example.profile, goal: undefined } },
      "profile.goal: Expected one of lose, keep, gain",
    ],
    [
      { profile: { ...example.profile, birthDate: "2026-01-01" } },
      "profile.birthDate: Expected an age from 4 to 120",
    ],
    [
      { shifts: [{ ...shift, startTime: "25:00" }] },
      "shifts.0.startTime: Expected a time",
    ],
    [
      { shifts: [{ ...shift, endTime: "09:00" }] },
      "shifts.0: startTime equals endTime",
    ],
    [{ shifts: [shift, shift] }, "at most one shift per weekday"],
    [
      {
        shifts: [
          shift,
          { ...shift, weekday: 0, startTime: "22:00", endTime: "10:00" },
        ],
      },
      "weekday 0 (endTime 10:00) overlaps",
    ],
  ])("rejects %j", (changes, expectedMessage) => {
    expect(() => parseExample(changes)).toThrow(expectedMessage);
  });
});
