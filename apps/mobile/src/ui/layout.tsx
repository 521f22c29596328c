import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Heading } from './text';
import { useTextScale } from './text-scale';
import { radius, space, useColors } from './theme';

interface BoxProps extends ViewProps {
  /** In steps of the grid. */
  gap?: number;
  /** Takes the room that its row has left. */
  grow?: boolean;
}

export const Stack = ({ gap = 3, grow, style, ...rest }: BoxProps): ReactElement => (
  <View {...rest} style={[{ gap: space(gap) }, grow && { flex: 1 }, style]} />
);

export const Row = ({
  wrap,
  spread,
  gap = 2,
  style,
  ...rest
}: BoxProps & { wrap?: boolean; spread?: boolean }): ReactElement => (
  <Stack
    {...rest}
    gap={gap}
    style={[
      { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' },
      spread && { justifyContent: 'space-between' },
      style,
    ]}
  />
);

/** Fields side by side, which stack when there is no room. */
export function Columns({ least = 120, children }: { least?: number; children: ReactNode[] }): ReactElement {
  const flexBasis = least * useTextScale();
  return (
    <Row wrap gap={3} style={{ alignItems: 'flex-start' }}>
      {children.map((child, index) => (
        <View key={index} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          {child}
        </View>
      ))}
    </Row>
  );
}

/** Stays at the foot of a screen or sheet. With large text it scrolls, and so never crowds out the content. */
export const Footer = ({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    alwaysBounceVertical={false}
    style={{ flexGrow: 0, flexShrink: 0, maxHeight: useWindowDimensions().height / 2 }}
    contentContainerStyle={[{ gap: space(2) }, style]}
  >
    {children}
  </ScrollView>
);

export function Card({
  title,
  action,
  children,
  style,
  ...rest
}: BoxProps & { title?: string; action?: ReactNode }): ReactElement {
  return (
    <Stack
      {...rest}
      style={[{ backgroundColor: useColors().card, borderRadius: radius.card, padding: space(4) }, style]}
    >
      {title ? (
        // Titles line up from card to card, with or without a button beside them.
        <Row spread wrap gap={0} style={{ marginVertical: -space(2) }}>
          <Heading style={{ paddingVertical: space(2), paddingRight: space(2) }}>{title}</Heading>
          {action}
        </Row>
      ) : null}
      {children}
    </Stack>
  );
}
