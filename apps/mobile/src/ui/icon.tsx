import type { ElementType, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';
import * as glyphs from './glyphs';
import { radius, useColors, type Color } from './theme';

export type IconName = keyof typeof glyphs;

const GLYPHS = { ...glyphs };
const SHAPES: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

export function Icon({ name, color = 'text', size = 20 }: Props): ReactElement {
  const stroke = useColors()[color];
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={stroke}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {GLYPHS[name].map(([tag, attributes], index) => {
          const Shape = SHAPES[tag] ?? Path;
          return <Shape key={index} {...attributes} />;
        })}
      </Svg>
    </View>
  );
}

/** An icon on a disc of its own colour. */
export function IconDisc({ name, color = 'action', size = 20 }: Props): ReactElement {
  const backgroundColor = `${useColors()[color]}1F`;
  return (
    <View style={{ padding: size / 2, borderRadius: radius.round, backgroundColor }}>
      <Icon name={name} color={color} size={size} />
    </View>
  );
}
