import { buildChartGeometry, calculateTicks } from '../domain/chartGeometry';

const FRAME = { left: 0, top: 0, right: 100, bottom: 100 };

test.each([
  [
    [17, 29],
    [15, 20, 25, 30],
  ],
  [[25], [25, 30, 35]],
  [[100], [90, 95, 100]],
  [[-12], [-15, -10, -5, 0]],
  [
    [-33.3, 29],
    [-40, -20, 0, 20, 40],
  ],
  [
    [-900, 140],
    [-100, -50, 0, 50, 100],
  ],
])('the ticks for %j are %j', (values, expectedTicks) => {
  expect(calculateTicks(values)).toEqual(expectedTicks);
});

test('the ticks span every range within the axis limits', () => {
  for (let min = -100; min <= 100; min += 7) {
    for (let max = min; max <= 100; max += 3) {
      const ticks = calculateTicks([min, max]);

      expect(Math.min(...ticks)).toBeLessThanOrEqual(min);
      expect(Math.max(...ticks)).toBeGreaterThanOrEqual(max);
    }
  }
});

test('a month without a value splits the line', () => {
  const { segments } = buildChartGeometry([20, 25, null, 0, null], FRAME);

  const indexes = segments.map(segment => segment.map(point => point.index));
  expect(indexes).toEqual([[0, 1], [3]]);
});

test('a loss lies below the baseline and a profit above it', () => {
  const { points, baselineY } = buildChartGeometry([-10, 10], FRAME);

  expect([points[0]?.y, baselineY, points[1]?.y]).toEqual([100, 50, 0]);
});

test('a value beyond the axis is marked and sits on its edge', () => {
  const { points } = buildChartGeometry([-900, 20], FRAME);

  expect(points[0]).toMatchObject({ y: 100, isClamped: true });
});

test.each([
  [-20, 0],
  [60, 1],
  [130, 2],
])('a touch at x = %d selects index %d', (x, expectedIndex) => {
  const geometry = buildChartGeometry([1, null, 3], FRAME);

  expect(geometry.findNearestIndex(x)).toBe(expectedIndex);
});
