import { SAMPLE_PROFILE } from "../../../dev/sampleData/sampleUser";
import { MEAL_SETTINGS } from "../../../src/core/database/repositories/mealSettings";
import { buildDayPlans } from "../../../src/domain/plan/buildDayPlan";
import { MONDAY } from "../../../test/mondayPlan";
import { createPlanInputs, toLocalDateTime } from "../../../test/planInputs";

describe("the weigh-in", () => {
  it.each([
    ["1996", {}, ["2027-01-15T07:30"]],
    [
      "1996",
      { weighInWeekday: 2 as const, weighInTime: "06:00" },
      ["2027-01-12T06:00"],
    ],
    ["1996", { isWeighInOn: false }, []],
    ["2012", {}, []],
    ["2012", { isWeighInOn: true }, ["2027-01-15T07:30"]],
  ])(
    "for someone born in %s with %j is at %j",
    (birthYear, settings, expected) => {
      const inputs = createPlanInputs({
        profile: { ...SAMPLE_PROFILE, birthDate: `${birthYear}-01-01` },
        mealSettings: { ...MEAL_SETTINGS.defaults, ...settings },
      });
      const weighIns = buildDayPlans(inputs, MONDAY, 7).flatMap(({ items }) =>
        items.filter((item) => item.type === "weighIn"),
      );
      expect(weighIns.map((item) => toLocalDateTime(item.plannedAt))).toEqual(
        expected,
      );
    },
  );
});
