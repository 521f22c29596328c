import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { Icon, IconDisc, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Caption, Text } from './text';
import { useTextScale } from './text-scale';
import { LARGE_TEXT, pressedStyle, space, TAP_SIZE, type Color } from './theme';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: Color;
  /** Shown at the end of the row. */
  children?: ReactNode;
  href?: Href;
  onPress?: () => void;
  /** Pressing opens a sheet, which a chevron shows as it does for a link. */
  opens?: boolean;
}

const rowStyle: ViewStyle = {
  minHeight: TAP_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space(3),
};

export function ListRow({ title, detail, icon, color, children, href, onPress, opens }: Props): ReactElement {
  const scale = useTextScale();
  const content = (
    <>
      {icon && scale < LARGE_TEXT && <IconDisc name={icon} color={color} />}
      <Row grow wrap spread style={{ rowGap: space(1) }}>
        <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 104 * scale }}>
          <Text>{title}</Text>
          {detail ? <Caption>{detail}</Caption> : null}
        </Stack>
        {children}
      </Row>
      {href || opens ? <Icon name="chevronRight" color="muted" /> : null}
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
