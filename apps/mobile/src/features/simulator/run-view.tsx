import { foodName } from '@campus/domain/foods';
import type { EatenFood } from '@campus/domain/records';
import { BASELINE, curveNames, minutes, simulateMeal } from '@campus/domain/simulator';
import { useState, type ReactElement } from 'react';

import { formatNumber, said, t } from '@/platform/i18n';
import { Caption, Card, Text } from '@/ui';
import { Chart, type Series } from '@/ui/chart';
import { curveTitles, differenceIn, explain } from './explanations';

export interface Run {
  items: EatenFood[];
  comparedWith?: EatenFood[];
}

export const nameOf = (item: EatenFood | undefined): string => (item ? said(foodName(item.food)) : '');

/** The item that a comparison took out, and the one that it put in. */
export function swapOf({ items, comparedWith }: Run): [string, string] {
  const index = Math.max(
    0,
    items.findIndex(({ food }, place) => food.id !== comparedWith?.[place]?.food.id),
  );
  return [nameOf(items[index]), nameOf(comparedWith?.[index])];
}

/** Small meals look small: each axis reaches at least this far. */
const LEAST_SPAN = {
  glucose: [BASELINE - 10, BASELINE + 30],
  insulin: [0, 20],
  dopamine: [0, 20],
  craving: [0, 20],
};
const COLORS = { glucose: 'glucose', insulin: 'medication', dopamine: 'weight', craving: 'bp' } as const;

export function RunView({ run }: { run: Run }): ReactElement {
  const { items, comparedWith } = run;
  const [cursor, setCursor] = useState<number>();
  const [first, second] = [simulateMeal(items), comparedWith && simulateMeal(comparedWith)];
  const [swappedOut, swappedIn] = swapOf(run);
  const line = (values: number[]): Pick<Series, 'points' | 'shape'> => ({
    shape: 'curve',
    points: minutes.map((x, index) => ({ x, y: values[index] ?? 0 })),
  });

  return (
    <>
      {curveNames.map((curve) => (
        <Card key={curve} gap={2} title={curveTitles()[curve]} testID={`curve-${curve}`}>
          <Text>{second ? differenceIn(curve, first, second, swappedIn) : explain(items)[curve]}</Text>
          <Chart
            title={curveTitles()[curve]}
            height={160}
            include={LEAST_SPAN[curve]}
            cursor={cursor}
            onCursor={setCursor}
            formatY={formatNumber}
            series={[
              {
                name: second ? swappedOut : curveTitles()[curve],
                color: COLORS[curve],
                ...line(first[curve]),
              },
              ...(second
                ? [{ name: swappedIn, color: 'text', dashed: true, ...line(second[curve]) } as const]
                : []),
            ]}
            x={{
              from: 0,
              to: 180,
              ticks: [0, 60, 120, 180],
              tick: (x) => t(`${x} min`, `${x}분`),
              describe: (x) => t(`${x} min`, `${x}분`),
            }}
          />
        </Card>
      ))}
      <Caption>{t('Values are relative indices, not mg/dL.', '값은 mg/dL이 아닌 상대 지수예요.')}</Caption>
    </>
  );
}
