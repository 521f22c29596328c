import { useState, type ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { t } from '@/platform/i18n';
import { Button } from '../button';
import { Row, Stack } from '../layout';
import { Caption, Text } from '../text';
import { useTextScale } from '../text-scale';
import { useColors } from '../theme';
import { positionsOf, valuesAt, type ChartModel } from './model';
import { Plot } from './plot';

export type { Series } from './model';

interface Props extends ChartModel {
  /** Lets several charts share one cursor. */
  cursor?: number;
  onCursor?: (x: number) => void;
}

/** A plot with its legend, the value under the finger, and the same values as a table. */
export function Chart({ cursor: sharedCursor, onCursor, ...model }: Props): ReactElement {
  const colors = useColors();
  const [ownCursor, setOwnCursor] = useState<number>();
  const [showsTable, setShowsTable] = useState(false);
  const positions = positionsOf(model.series);
  const cursor = positions.find((x) => x === (sharedCursor ?? ownCursor));
  return (
    <Stack gap={1}>
      {model.series.length > 1 && (
        <Row wrap gap={3}>
          {model.series.map(({ name, color, dashed }, place) => (
            <Row key={place} gap={1} style={{ maxWidth: '100%' }}>
              <Svg aria-hidden width={20} height={4}>
                <Line
                  x1={0}
                  x2={20}
                  y1={2}
                  y2={2}
                  stroke={colors[color]}
                  strokeWidth={3}
                  strokeDasharray={dashed ? '5 3' : undefined}
                />
              </Svg>
              <Caption>{name}</Caption>
            </Row>
          ))}
        </Row>
      )}
      <Plot model={model} cursor={cursor} onCursor={onCursor ?? setOwnCursor} />
      <Row spread wrap style={{ rowGap: 0 }}>
        <Caption
          color={cursor === undefined ? 'muted' : 'text'}
          style={{ flexGrow: 1, flexBasis: 120 * useTextScale() }}
        >
          {cursor === undefined
            ? t('Touch for values', '눌러서 값 보기')
            : `${model.x.describe(cursor)}: ${valuesAt(model, cursor)}`}
        </Caption>
        <Button
          kind="plain"
          label={showsTable ? t('Hide table', '표 닫기') : t('Table', '표 보기')}
          onPress={() => setShowsTable(!showsTable)}
        />
      </Row>
      {showsTable && (
        <Stack role="table" aria-label={model.title} gap={2}>
          {positions.map((x) => (
            <Row key={x} role="row" spread>
              <Caption role="rowheader">{model.x.describe(x)}</Caption>
              <Text role="cell" size="small">
                {valuesAt(model, x)}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
    </Stack>
  );
}
