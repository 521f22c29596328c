import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, Platform, StyleSheet, View, type TextProps, type TextStyle } from 'react-native';
import { useColors, type Color } from './theme';

/** Size, line height and the most growth. Text that is large already grows less, as the phones' own does. */
const SIZES = {
  small: [13, 18, 3],
  body: [16, 22, 3],
  heading: [20, 26, 1.7],
  title: [28, 34, 1.4],
  figure: [40, 46, 1.4],
} as const;
export type TextSize = keyof typeof SIZES;

/** Limits the growth of text in bars that never scroll away, so that they leave room for the content. */
export const MostGrowth = createContext(Infinity);
export const BAR_GROWTH = 1.3;

/** On the web in rem, so that it follows the browser's text size as it follows a phone's. */
export function fontOf(size: TextSize, growth: number = SIZES[size][2]): TextStyle {
  const [fontSize, lineHeight] = SIZES[size].map((pixels) =>
    Platform.OS === 'web' ? `min(${pixels / 16}rem, ${pixels * growth}px)` : pixels,
  );
  return { fontSize, lineHeight, fontVariant: ['tabular-nums'] } as TextStyle;
}

const sized = (size: TextSize): TextStyle => ({
  ...fontOf(size),
  flexShrink: 1,
  minWidth: 0,
  maxWidth: '100%',
});

/** A browser gets these as classes, which cost far less to draw than inline styles. */
const styles = StyleSheet.create({
  small: sized('small'),
  body: sized('body'),
  heading: sized('heading'),
  title: sized('title'),
  figure: sized('figure'),
  regular: { fontWeight: '400' },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

interface Props extends TextProps {
  size?: TextSize;
  color?: Color;
  bold?: boolean;
  centered?: boolean;
}

export function Text({ size = 'body', color = 'text', bold, centered, style, ...rest }: Props): ReactElement {
  const isBold = bold ?? (size !== 'small' && size !== 'body');
  const growth = Math.min(SIZES[size][2], use(MostGrowth));
  const look = [
    styles[size],
    growth < SIZES[size][2] && fontOf(size, growth),
    isBold ? styles.bold : styles.regular,
    centered && styles.centered,
    { color: useColors()[color] },
  ];
  return <NativeText {...rest} maxFontSizeMultiplier={growth} style={[look, style]} />;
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
  color,
}: {
  value: string;
  unit?: string;
  size?: TextSize;
  color?: Color;
}): ReactElement => (
  <View accessible style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', flexShrink: 1 }}>
    <Text size={size} color={color} bold>
      {unit ? `${value} ` : value}
    </Text>
    {unit ? (
      <Text size={size === 'figure' ? 'body' : 'small'} color="muted">
        {unit}
      </Text>
    ) : null}
  </View>
);
