export interface Point {
  x: number;
  y: number;
}

/** Round values that cover `low` to `high` in about three steps. */
export function roundTicks(low: number, high: number): number[] {
  const span = high - low || Math.abs(high) / 10 || 1;
  const magnitude = 10 ** Math.floor(Math.log10(span / 3));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude * 4 >= span) ?? 10);
  const first = Math.floor(low / step);
  const last = Math.max(first + 1, Math.ceil(high / step));
  return Array.from({ length: last - first + 1 }, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
}

/** The stretches that are drawn as lines: points further apart than `joinWithin` leave a gap. */
export function joinedRuns<P extends Point>(points: readonly P[], joinWithin = Infinity): P[][] {
  const runs: P[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    if (run && point.x - (run.at(-1)?.x ?? 0) <= joinWithin) run.push(point);
    else runs.push([point]);
  }
  return runs.filter((run) => run.length > 1);
}
