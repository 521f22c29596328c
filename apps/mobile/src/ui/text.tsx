import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';
import { useColors, type Color } from './theme';

const SIZES = {
  small: [13, 18],
  body: [16, 22],
  heading: [20, 26],
  title: [28, 34],
  figure: [40, 46],
} as const;
export type TextSize = keyof typeof SIZES;

/** On the web in rem, so that it follows the browser's text size as it follows a phone's. */
export function fontOf(size: TextSize): TextStyle {
  const [fontSize, lineHeight] = SIZES[size].map((pixels) =>
    Platform.OS === 'web' ? `${pixels / 16}rem` : pixels,
  );
  return { fontSize, lineHeight, fontVariant: ['tabular-nums'] } as TextStyle;
}

interface Props extends TextProps {
  size?: TextSize;
  color?: Color;
  bold?: boolean;
  centered?: boolean;
}

export function Text({ size = 'body', color = 'text', bold, centered, style, ...rest }: Props): ReactElement {
  const isBold = bold ?? (size !== 'small' && size !== 'body');
  const look: TextStyle = {
    color: useColors()[color],
    fontWeight: isBold ? '600' : '400',
    textAlign: centered ? 'center' : undefined,
    flexShrink: 1,
  };
  return <NativeText {...rest} style={[fontOf(size), look, style]} />;
}

export const Caption = (props: Props): ReactElement => <Text size="small" color="muted" {...props} />;

export const Heading = ({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactElement => (
  <Text role="heading" aria-level={level} size={level === 1 ? 'title' : 'heading'} {...props} />
);

/** A large number with a small unit. */
export const Figure = ({
  value,
  unit,
  size = 'figure',
}: {
  value: string;
  unit?: string;
  size?: TextSize;
}): ReactElement => (
  <Text size={size} bold>
    {value}
    {unit ? <Text size={size === 'figure' ? 'body' : 'small'} color="muted">{` ${unit}`}</Text> : null}
  </Text>
);
