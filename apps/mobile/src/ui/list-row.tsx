import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { Icon, IconDisc, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Caption, Text } from './text';
import { pressedStyle, space, TAP_SIZE, type Color } from './theme';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: Color;
  /** Shown at the end of the row. */
  children?: ReactNode;
  href?: Href;
  onPress?: () => void;
}

const rowStyle: ViewStyle = {
  minHeight: TAP_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space(3),
};

export function ListRow({ title, detail, icon, color, children, href, onPress }: Props): ReactElement {
  const content = (
    <>
      {icon && <IconDisc name={icon} color={color} />}
      <Row grow wrap spread gap={1}>
        <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 110 }}>
          <Text>{title}</Text>
          {detail ? <Caption>{detail}</Caption> : null}
        </Stack>
        {children}
      </Row>
      {href ? <Icon name="chevronRight" color="muted" /> : null}
    </>
  );
  if (!href && !onPress) return <Row style={rowStyle}>{content}</Row>;
  return (
    <Pressable
      role={href ? 'link' : 'button'}
      onPress={() => (href ? router.push(href) : onPress?.())}
      {...(href && enterKeyOpens(href))}
      style={({ pressed }) => [rowStyle, pressed && pressedStyle]}
    >
      {content}
    </Pressable>
  );
}

/** On the web a Pressable in the role of a link leaves Enter to the browser, which follows only real anchors. */
const enterKeyOpens = (href: Href): object => ({
  onKeyDown: ({ key }: { key: string }) => key === 'Enter' && router.push(href),
});
