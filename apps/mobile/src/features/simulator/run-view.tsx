import { eaten, foodName } from '@campus/domain/foods';
import type { EatenFood } from '@campus/domain/records';
import { BASELINE, curveNames, minutes, simulateMeal, suggestSwaps } from '@campus/domain/simulator';
import { useState, type ReactElement } from 'react';
import { FoodSearch, useCatalogue } from '@/features/foods';
import { formatNumber, said, t } from '@/platform/i18n';
import { Button, Caption, Card, Chips, ListRow, Sheet, Text } from '@/ui';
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

export function RunView({
  run,
  onCompare,
}: {
  run: Run;
  onCompare: (comparedWith: EatenFood[] | undefined) => void;
}): ReactElement {
  const { items, comparedWith } = run;
  const catalogue = useCatalogue();
  const [cursor, setCursor] = useState<number>();
  const [swapping, setSwapping] = useState<number>();
  const [first, second] = [simulateMeal(items), comparedWith && simulateMeal(comparedWith)];
  const [swappedOut, swappedIn] = swapOf(run);
  const swaps = suggestSwaps(items, catalogue?.all() ?? []);
  const swap = (index: number, item: EatenFood): void => {
    setSwapping(undefined);
    onCompare(items.map((one, place) => (place === index ? eaten(item.food, item.portions) : one)));
  };
  const line = (values: number[]): Pick<Series, 'points' | 'shape'> => ({
    shape: 'curve',
    points: minutes.map((x, index) => ({ x, y: values[index] ?? 0 })),
  });

  return (
    <>
      <Card>
        {comparedWith && (
          <Text bold>
            {t(`Comparing ${swappedOut} with ${swappedIn}`, `${swappedOut} · ${swappedIn} 비교 중`)}
          </Text>
        )}
        <Button
          kind="secondary"
          icon="arrowLeftRight"
          label={t('Compare', '비교하기')}
          onPress={() => setSwapping(items.length - 1)}
        />
        {comparedWith && (
          <Button
            kind="plain"
            label={t('Stop comparing', '비교 그만하기')}
            onPress={() => onCompare(undefined)}
          />
        )}
        {!comparedWith && swaps.length > 0 && <Text bold>{t('Try a swap', '이렇게 바꿔 보세요')}</Text>}
        {!comparedWith &&
          swaps.map(({ index, item, saving }) => (
            <ListRow
              key={`${index}${item.food.id}`}
              icon="arrowLeftRight"
              title={`${nameOf(items[index])} → ${nameOf(item)}`}
              detail={t(
                `Same amount, peak ${Math.floor(100 * saving)}% lower`,
                `같은 양으로 최고점이 ${Math.floor(100 * saving)}% 낮아져요`,
              )}
              onPress={() => swap(index, item)}
            />
          ))}
      </Card>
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
                ? [{ name: swappedIn, color: 'action', dashed: true, ...line(second[curve]) } as const]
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
      {swapping !== undefined && (
        <Sheet title={t('Swap one item', '하나만 바꿔 보기')} onClose={() => setSwapping(undefined)}>
          <Chips
            label={t('Take out', '뺄 음식')}
            options={items.map((item, value) => ({ value, label: nameOf(item) }))}
            value={swapping}
            onChange={setSwapping}
          />
          <FoodSearch
            autoFocus
            label={t('Put in', '넣을 음식')}
            onPick={(food) => swap(swapping, { food, portions: items[swapping]?.portions ?? 1 })}
          />
        </Sheet>
      )}
    </>
  );
}
