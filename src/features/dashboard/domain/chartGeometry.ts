/** Lays out monthly margin percentages as SVG coordinates. A null value is a gap. */

type Frame = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};

export type Point = {
  index: number;
  value: number;
  x: number;
  y: number;
  /** The value lies beyond the axis, and the point sits on its edge. */
  isClamped: boolean;
};

export type ChartGeometry = ReturnType<typeof buildChartGeometry>;

/** One month with little income can reach −900%, which would flatten all the others. */
const AXIS_LIMIT_PCT = 100;
const TICK_STEPS = [5, 10, 20, 25, 50];
const MAX_INTERVAL_COUNT = 4;
const MIN_INTERVAL_COUNT = 2;
const EMPTY_TICKS = [0, 20, 40];

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function listTicks(min: number, max: number, step: number): number[] {
  const first = Math.floor(min / step);
  const count = Math.max(Math.ceil(max / step) - first, MIN_INTERVAL_COUNT);
  const start = Math.min(first, AXIS_LIMIT_PCT / step - count);
  return Array.from(
    { length: count + 1 },
    (_, index) => (start + index) * step,
  );
}

/** Round ticks in ascending order. They include 0 when a value is negative. */
export function calculateTicks(valuesWithGaps: (number | null)[]): number[] {
  const values = valuesWithGaps.filter(value => value !== null);
  if (values.length === 0) {
    return EMPTY_TICKS;
  }
  const min = clamp(Math.min(...values), -AXIS_LIMIT_PCT, AXIS_LIMIT_PCT);
  const max = clamp(Math.max(...values), 0, AXIS_LIMIT_PCT);
  return (
    TICK_STEPS.map(step => listTicks(min, max, step)).find(
      ticks => ticks.length <= MAX_INTERVAL_COUNT + 1,
    ) ?? EMPTY_TICKS
  );
}

/** Splits points into runs of consecutive months. */
function splitAtGaps(points: Point[]): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment?.at(-1)?.index === point.index - 1) {
      segment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}

export function buildChartGeometry(values: (number | null)[], frame: Frame) {
  const ticks = calculateTicks(values);
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  const columnWidth = (frame.right - frame.left) / (values.length - 1);
  const getX = (index: number) => frame.left + index * columnWidth;
  const getY = (value: number) =>
    frame.bottom -
    ((clamp(value, min, max) - min) / (max - min)) * (frame.bottom - frame.top);

  const points = values.flatMap((value, index) => {
    if (value === null) {
      return [];
    }
    const isClamped = value < min || value > max;
    return { index, value, x: getX(index), y: getY(value), isClamped };
  });

  return {
    frame,
    ticks: ticks.map(value => ({ value, y: getY(value) })),
    /** The height of 0%, or the bottom edge when the axis starts above it. */
    baselineY: getY(0),
    hasLoss: min < 0,
    points,
    segments: splitAtGaps(points),
    getX,
    findNearestIndex: (x: number) =>
      clamp(Math.round((x - frame.left) / columnWidth), 0, values.length - 1),
  };
}

export function buildLinePath(segment: Point[]): string {
  return `M${segment.map(({ x, y }) => `${x},${y}`).join('L')}`;
}

export function buildAreaPath(segment: Point[], baselineY: number): string {
  return `${buildLinePath(segment)}V${baselineY}H${segment[0]?.x}Z`;
}
