import { FakeAlarms } from "../../dev/FakeAlarms";
import { FAULTS } from "../../dev/simulation/faults";
import {
  formatReport,
  formatViolation,
  sumCounts,
} from "../../dev/simulation/formatReport";
import { simulatePhone } from "../../dev/simulation/simulatePhone";
import { setTimeZone } from "../../test/time";

afterEach(() => jest.restoreAllMocks());

function runPhone(phoneIndex: number, nightCount: number) {
  return simulatePhone({ seed: 1, phoneIndex, nightCount }, { setTimeZone });
}

describe("a seeded run", () => {
  const results = [];

  beforeAll(async () => {
    for (let phoneIndex = 0; phoneIndex < 9; phoneIndex++)
      results.push(await runPhone(phoneIndex, 30));
  });

  test("violates no invariant", () => {
    expect(
      results
        .filter(({ violation }) => violation)
        .map((result) => formatViolation(result.violation, result)),
    ).toEqual([]);
    expect(formatReport(results)).toContain("Violations: 0");
  });

  test("injects every common fault", () => {
    const names = Object.keys(FAULTS).filter(
      (name) => FAULTS[name].probability >= 0.03,
    );

    expect(
      names.filter((name) => sumCounts(results, "faults", name) === 0),
    ).toEqual([]);
  });
});

test("the same seed gives the same result", async () => {
  expect(await runPhone(1, 5)).toEqual(await runPhone(1, 5));
});

test("detects a list that is written without its backup", async () => {
  const { replaceRequests } = FakeAlarms.prototype;
  jest
    .spyOn(FakeAlarms.prototype, "replaceRequests")
    .mockImplementation(function (requests, state) {
      return replaceRequests.call(
        this,
        requests.filter(({ id }) => !id.includes("backup")),
        state,
      );
    });

  const { violation } = await runPhone(0, 10);

  expect(violation.invariant).toBe("backupIsRegistered");
});

test("detects a read-back that reports alarms that the OS does not hold", async () => {
  const { getSnapshot } = FakeAlarms.prototype;
  jest
    .spyOn(FakeAlarms.prototype, "getSnapshot")
    .mockImplementation(async function () {
      this.state.update({ failsRegistration: true });
      const snapshot = await getSnapshot.call(this);
      return {
        ...snapshot,
        requests: snapshot.requests.map((request) => ({
          ...request,
          isRegistered: true,
        })),
      };
    });

  const { violation } = await runPhone(0, 10);

  expect(violation.invariant).toBe("readyIsTrue");
});
