import type { Point } from '@campus/domain/charts';
import type { Color } from '../theme';

export interface Series {
  name: string;
  color: Color;
  /** In order of `x`. A flag says in words what is unusual about the point. */
  points: (Point & { flag?: { text: string; color: Color } })[];
  shape?: 'dots' | 'curve' | 'bars';
  dashed?: boolean;
  joinWithin?: number;
}

export interface ChartModel {
  title: string;
  series: Series[];
  x: {
    from: number;
    to: number;
    ticks: number[];
    tick: (x: number) => string;
    describe: (x: number) => string;
  };
  formatY: (y: number) => string;
  /** The reference range; either side may be open. */
  band?: { low?: number; high?: number };
  /** Values that the y axis must reach. */
  include?: number[];
  height?: number;
}

export const positionsOf = (series: Series[]): number[] =>
  [...new Set(series.flatMap(({ points }) => points.map(({ x }) => x)))].sort((a, b) => a - b);

export function valuesAt({ series, formatY }: ChartModel, x: number): string {
  const values = series.flatMap(({ name, points }) => {
    const point = points.find((candidate) => candidate.x === x);
    return point
      ? [
          [series.length > 1 && name, formatY(point.y), point.flag && `(${point.flag.text})`]
            .filter(Boolean)
            .join(' '),
        ]
      : [];
  });
  return values.join(' · ');
}
