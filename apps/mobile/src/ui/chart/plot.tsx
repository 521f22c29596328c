import { joinedRuns, roundTicks, type Point } from '@campus/domain/charts';
import { useState, type ReactElement } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { formatNumber } from '@/platform/i18n';
import { BAR_GROWTH } from '../text';
import { useTextScale } from '../text-scale';
import { useColors, WEB_FONT } from '../theme';
import { positionsOf, type ChartModel } from './model';

const INSET = 12;
const LABEL_ROOM = 54;

interface Props {
  model: ChartModel;
  cursor: number | undefined;
  onCursor: (x: number) => void;
}

export function Plot({ model, cursor, onCursor }: Props): ReactElement {
  const { title, series, x, band, include = [], height = 190 } = model;
  const colors = useColors();
  const [width, setWidth] = useState(280);
  const growth = Math.min(useTextScale(), BAR_GROWTH);
  const margin = { left: 38 * growth, right: 14 * growth, top: 10, bottom: 24 * growth };
  const values = [
    ...series.flatMap(({ points }) => points.map(({ y }) => y)),
    ...include,
    ...[band?.low, band?.high].filter((limit) => limit !== undefined),
  ];
  const ticks = roundTicks(Math.min(...values), Math.max(...values));
  const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
  const [right, floor] = [width - margin.right, height - margin.bottom];
  const span = right - margin.left - 2 * INSET;
  const across = (value: number): number =>
    margin.left + INSET + (x.to === x.from ? 0.5 : (value - x.from) / (x.to - x.from)) * span;
  const down = (value: number): number => floor - ((value - low) / (high - low)) * (floor - margin.top);
  const through = (run: Point[]): string => `M${run.map((at) => `${across(at.x)} ${down(at.y)}`).join('L')}`;
  const positions = positionsOf(series);
  const closest = positions.reduce(
    (least, position, index) => Math.min(least, across(position) - across(positions[index - 1] ?? -Infinity)),
    40,
  );
  const barWidth = Math.max(2, Math.min(24, (x.to === x.from ? 40 : closest) * 0.7));
  const [firstTick = 0, secondTick = Infinity] = x.ticks.map(across);
  const everyNth = Math.max(1, Math.ceil((LABEL_ROOM * growth) / Math.max(1, secondTick - firstTick)));
  const label = {
    fontSize: 12 * growth,
    fill: colors.muted,
    fontFamily: Platform.select({ web: WEB_FONT }),
  };

  const point = ({ nativeEvent: { locationX } }: GestureResponderEvent): void =>
    onCursor(
      positions.reduce((best, next) =>
        Math.abs(across(next) - locationX) < Math.abs(across(best) - locationX) ? next : best,
      ),
    );

  return (
    <View
      accessible
      role="img"
      aria-label={title}
      style={{ height, pointerEvents: 'box-only', overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      onStartShouldSetResponder={() => positions.length > 0}
      onResponderGrant={point}
      onResponderMove={point}
    >
      <Svg width={width} height={height}>
        {band && (
          <Rect
            testID="band"
            x={margin.left}
            width={right - margin.left}
            y={down(band.high ?? high)}
            height={down(band.low ?? low) - down(band.high ?? high)}
            fill={colors.actionTint}
          />
        )}
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={margin.left} x2={right} y1={down(tick)} y2={down(tick)} stroke={colors.line} />
            <SvgText {...label} x={margin.left - 6} y={down(tick) + 4} textAnchor="end">
              {formatNumber(tick, 2)}
            </SvgText>
          </G>
        ))}
        {x.ticks
          .filter((_, index) => (x.ticks.length - 1 - index) % everyNth === 0)
          .map((tick) => (
            <SvgText key={tick} {...label} x={across(tick)} y={height - 6} textAnchor="middle">
              {x.tick(tick)}
            </SvgText>
          ))}
        {cursor !== undefined && (
          <Line x1={across(cursor)} x2={across(cursor)} y1={margin.top} y2={floor} stroke={colors.border} />
        )}
        {series.map(({ color, points, shape = 'dots', dashed, joinWithin }, place) => (
          <G key={place}>
            {shape === 'curve' && !dashed && (
              <Path d={`${through(points)}V${floor}H${across(x.from)}Z`} fill={colors[color]} opacity={0.1} />
            )}
            {shape !== 'bars' &&
              joinedRuns(points, joinWithin).map((run, index) => (
                <Path
                  key={index}
                  testID={`line-${run[0]?.x}-${run.at(-1)?.x}`}
                  d={through(run)}
                  fill="none"
                  stroke={colors[color]}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  strokeDasharray={dashed ? '5 5' : undefined}
                />
              ))}
            {points
              .filter((at) => shape !== 'curve' || at.x === cursor)
              .map((at) =>
                shape === 'bars' ? (
                  <Rect
                    key={at.x}
                    testID={`bar-${at.x}`}
                    x={across(at.x) - barWidth / 2}
                    width={barWidth}
                    y={down(at.y)}
                    height={floor - down(at.y)}
                    rx={2}
                    fill={colors[color]}
                  />
                ) : (
                  <Circle
                    key={at.x}
                    testID={`dot-${at.x}${at.flag ? '-flagged' : ''}`}
                    cx={across(at.x)}
                    cy={down(at.y)}
                    r={at.flag ? 6 : points.length > 20 && shape === 'dots' ? 2.5 : 4}
                    fill={colors[at.flag || dashed ? 'card' : color]}
                    stroke={colors[at.flag?.color ?? color]}
                    strokeWidth={at.flag ? 3 : 1.5}
                  />
                ),
              )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
