import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTextScale } from './text-scale';
import { LARGE_TEXT, pressedStyle, radius, space, TAP_SIZE, useColors, type Color } from './theme';

const KINDS = {
  primary: { ink: 'onAction', fill: 'action' },
  secondary: { ink: 'action', fill: 'actionTint' },
  quiet: { ink: 'muted', fill: 'sunken' },
  plain: { ink: 'action', fill: undefined },
  onToast: { ink: 'actionTint', fill: undefined },
  danger: { ink: 'risk', fill: 'riskTint' },
} satisfies Record<string, { ink: Color; fill: Color | undefined }>;

/** In large text, a label of this many letters needs the button's whole width. */
const LONG_LABEL = 16;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** What a screen reader says, where several buttons share a label. It starts with the label. */
  name?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  name,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { ink, fill } = KINDS[kind];
  const isRoomy = useTextScale() < LARGE_TEXT;
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        {
          minHeight: fill ? TAP_SIZE + 4 : TAP_SIZE,
          minWidth: TAP_SIZE,
          maxWidth: '100%',
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: space(2),
          paddingHorizontal: space(fill && (isRoomy || label.length < LONG_LABEL) ? 3 : 1),
          paddingVertical: space(2),
          borderRadius: radius.control,
          backgroundColor: fill && colors[fill],
        },
        (pressed || disabled) && pressedStyle,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && (isRoomy || !fill) && <Icon name={icon} color={ink} />
      )}
      <Text color={ink} bold centered>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled,
  color = 'text',
}: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & { icon: IconName; color?: Color }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        {
          width: TAP_SIZE,
          height: TAP_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.round,
        },
        pressed && pressedStyle,
        disabled && { opacity: 0.3 },
      ]}
    >
      <Icon name={icon} color={color} size={22} />
    </Pressable>
  );
}
