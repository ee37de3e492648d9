import { plotWeights } from "../../../src/domain/nutrition/weightPlot";

test("points are spaced by date and scaled between whole kilograms", () => {
  expect(
    plotWeights([
      { date: "2027-01-01", weightKg: 83 },
      { date: "2027-01-02", weightKg: 81 },
      { date: "2027-01-11", weightKg: 80 },
    ]),
  ).toEqual({
    ticksKg: [83, 81, 79],
    points: [
      { x: 0, y: 0 },
      { x: 0.1, y: 0.5 },
      { x: 1, y: 0.75 },
    ],
  });
});

test("a constant weight is a line across the middle", () => {
  const { points } = plotWeights([
    { date: "2027-01-01", weightKg: 80 },
    { date: "2027-01-08", weightKg: 80 },
  ]);

  expect(points.map(({ y }) => y)).toEqual([0.5, 0.5]);
});
