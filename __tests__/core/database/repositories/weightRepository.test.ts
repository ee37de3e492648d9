import { seedOfficeWorker } from "../../../../dev/sampleData/sampleUser";
import { getProfile } from "../../../../src/core/database/repositories/profileRepository";
import {
  deleteWeight,
  findAdjacentWeight,
  listLatestWeights,
  recordWeight,
} from "../../../../src/core/database/repositories/weightRepository";
import { createTestDatabase } from "../../../../test/createTestDevice";

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  seedOfficeWorker(database);
  recordWeight(database, "2027-01-08", 78);
  recordWeight(database, "2027-01-01", 79);
});

test("the profile takes the weight of the latest date, not of the last write", () => {
  expect(getProfile(database).weightKg).toBe(78);
});

test("a second entry on one date replaces the first", () => {
  recordWeight(database, "2027-01-08", 77.5);

  expect(
    listLatestWeights(database, 10).map((entry) => entry.weightKg),
  ).toEqual([77.5, 79]);
});

test("deleting every entry leaves the profile with the last remaining weight", () => {
  deleteWeight(database, "2027-01-08");
  deleteWeight(database, "2027-01-01");

  expect(getProfile(database).weightKg).toBe(79);
});

test.each([
  ["2027-01-05", null, 79],
  ["2027-01-08", null, 78],
  ["2027-01-08", "2027-01-08", 79],
  ["2027-01-01", "2027-01-01", 78],
])(
  "the entry adjacent to %s, ignoring %s, is %d kg",
  (date, ignoredDate, weightKg) => {
    expect(findAdjacentWeight(database, date, ignoredDate).weightKg).toBe(
      weightKg,
    );
  },
);
