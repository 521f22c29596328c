import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, View, type ViewStyle } from 'react-native';
import { arrowKeys } from './focus';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Caption, Text } from './text';
import { Labelled } from './text-field';
import { useTextScale } from './text-scale';
import { LARGE_TEXT, pressedStyle, radius, space, TAP_SIZE, useColors, type Color } from './theme';

interface ToggleProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** In a radio group, Tab stops at one option and the arrows reach the rest. */
  tabIndex?: 0 | -1;
  style: ViewStyle;
  children: ReactNode;
}

export function Toggle({ label, checked, onPress, style, ...rest }: ToggleProps): ReactElement {
  // On the web a Pressable answers Space only in the role of a button.
  const onKeyDown = (event: { key: string; preventDefault(): void }): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && ({ onKeyDown } as object))}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: TAP_SIZE, minWidth: TAP_SIZE, flexDirection: 'row', alignItems: 'center' },
        style,
        (pressed || rest.disabled) && pressedStyle,
      ]}
    />
  );
}

export function Mark({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: round ? radius.round : 7,
        borderColor: colors[checked ? 'action' : 'border'],
        backgroundColor: checked ? colors.action : undefined,
      }}
    >
      {checked && <Icon name="check" color="onAction" size={16} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  role?: ToggleProps['role'];
  tabIndex?: ToggleProps['tabIndex'];
}

export const Checkbox = ({
  label,
  detail,
  value,
  onChange,
  disabled,
  role = 'checkbox',
  tabIndex,
}: CheckboxProps): ReactElement => (
  <Toggle
    role={role}
    tabIndex={tabIndex}
    label={detail ? `${label}, ${detail}` : label}
    checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={{ gap: space(3), paddingVertical: space(1) }}
  >
    <Mark checked={value} round={role === 'radio'} />
    <Stack gap={0} grow>
      <Text>{label}</Text>
      {detail ? <Caption>{detail}</Caption> : null}
    </Stack>
  </Toggle>
);

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  color?: Color;
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
  /** For a switch between views, whose label only screen readers need. Arrow keys move in it, and Space chooses. */
  bare?: boolean;
}

const tabIndexIn = <Value,>(
  options: readonly Option<Value>[],
  value: Value | undefined,
  place: number,
): 0 | -1 =>
  place ===
  Math.max(
    0,
    options.findIndex((option) => option.value === value),
  )
    ? 0
    : -1;

export const RadioList = <Value,>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value>): ReactElement => (
  <Labelled label={label} error={error}>
    <View role="radiogroup" aria-label={label} {...arrowKeys(true)}>
      {options.map((option, place) => (
        <Checkbox
          tabIndex={tabIndexIn(options, value, place)}
          key={String(option.value)}
          role="radio"
          label={option.label}
          detail={option.detail}
          value={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  </Labelled>
);

export function Chip({
  label,
  icon,
  color = 'action',
  checked,
  style,
  ...rest
}: Omit<Option<never>, 'value'> &
  Pick<ToggleProps, 'role' | 'checked' | 'onPress' | 'tabIndex'> & { style?: ViewStyle }): ReactElement {
  const colors = useColors();
  const shownIcon = useTextScale() < LARGE_TEXT ? icon : undefined;
  return (
    <Toggle
      role={rest.role}
      tabIndex={rest.tabIndex}
      onPress={rest.onPress}
      label={label}
      checked={checked}
      style={{
        flexGrow: 1,
        // Chips with icons come in sixes, and make an even grid.
        ...(shownIcon && { flexBasis: '30%', paddingVertical: space(1), flexDirection: 'column' }),
        maxWidth: '100%',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: space(shownIcon ? 0.5 : 2),
        borderRadius: radius.control,
        backgroundColor: colors[checked ? color : 'sunken'],
        ...style,
      }}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={checked ? 'onAction' : color} />}
      <Text size="small" bold centered color={checked ? 'onAction' : 'text'}>
        {label}
      </Text>
    </Toggle>
  );
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  error,
  bare,
}: ChoiceProps<Value>): ReactElement {
  const chips = (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      {...arrowKeys(!bare)}
      style={{ alignItems: 'stretch', maxWidth: '100%' }}
    >
      {options.map((option, place) => (
        <Chip
          tabIndex={tabIndexIn(options, value, place)}
          key={String(option.value)}
          {...option}
          role="radio"
          // Three to a row at most, so that none is left alone on the last.
          style={options.length > 4 ? { minWidth: '26%' } : undefined}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return bare ? (
    chips
  ) : (
    <Labelled label={label} error={error}>
      {chips}
    </Labelled>
  );
}

/** Options from a table of labels, in its order. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
