import {
  historyOf,
  shownIndicators,
  trendOf,
  type Checkup,
  type IndicatorCode,
} from '@campus/domain/checkups';
import { yearOf } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '@/features/accounts';
import { t } from '@/platform/i18n';
import { Card, useColors, useRoom } from '@/ui';
import { flagText, IndicatorRow, useLens } from './lens';

const [WIDTH, HEIGHT, DOT] = [54, 28, 4];
const ROOM_FOR_DOTS = 380;
/** The height stands for at least this share of the value, so that a small change looks small. */
const LEAST_SPAN = 0.2;

/** A dot for each year. The row leads to the full chart and its table. */
function YearDots({ checkups, code }: { checkups: Checkup[]; code: IndicatorCode }): ReactElement | null {
  const [colors, lens] = [useColors(), useLens()];
  const { points, firstYear, lastYear } = trendOf(checkups, code);
  if (points.length < 2) return null;
  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(high - low, LEAST_SPAN * high);
  return (
    <View aria-hidden style={{ width: WIDTH, height: HEIGHT }}>
      {points.map((point) => (
        <View
          key={point.date}
          style={{
            position: 'absolute',
            left: ((WIDTH - DOT) * (yearOf(point.date) - firstYear)) / (lastYear - firstYear),
            bottom: (HEIGHT - DOT) * (0.5 + (point.value - (low + high) / 2) / span),
            width: DOT,
            height: DOT,
            borderRadius: DOT,
            backgroundColor: colors[flagText(lens, code, point)?.color ?? 'border'],
          }}
        />
      ))}
    </View>
  );
}

export function TrendsCard({ checkups }: { checkups: Checkup[] }): ReactElement {
  const hasRoom = useRoom() >= ROOM_FOR_DOTS;
  return (
    <Card title={t('Trends', '항목별 추이')}>
      {shownIndicators(usePreferences().hideWeightAndDiet).map((code) => {
        const [latest, before] = historyOf(checkups, code).reverse();
        return (
          latest && (
            <IndicatorRow key={code} code={code} latest={latest} before={before}>
              {hasRoom && <YearDots checkups={checkups} code={code} />}
            </IndicatorRow>
          )
        );
      })}
    </Card>
  );
}
