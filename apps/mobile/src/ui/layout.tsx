import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading } from './text';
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
export const Columns = ({ children }: { children: ReactNode[] }): ReactElement => (
  <Row wrap gap={3} style={{ alignItems: 'flex-start' }}>
    {children.map((child, index) => (
      <View key={index} style={{ flexGrow: 1, flexBasis: 130 }}>
        {child}
      </View>
    ))}
  </Row>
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
        <Row spread wrap gap={0}>
          <Heading>{title}</Heading>
          {action}
        </Row>
      ) : null}
      {children}
    </Stack>
  );
}
