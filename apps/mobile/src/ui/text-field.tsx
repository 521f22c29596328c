import type { ReactElement, ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { Stack } from './layout';
import { Caption, fontOf, Text } from './text';
import { radius, space, TAP_SIZE, useColors } from './theme';

interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

export const Problem = ({ text }: { text: string | undefined }): ReactElement | null =>
  text ? (
    <Text role="alert" size="small" color="risk">
      {text}
    </Text>
  ) : null;

export const Labelled = ({
  label,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactElement => (
  <Stack gap={1}>
    <Text bold>{label}</Text>
    {children}
    {error ? <Problem text={error} /> : hint ? <Caption>{hint}</Caption> : null}
  </Stack>
);

export function useFieldStyle(hasError: boolean): TextStyle {
  const colors = useColors();
  return {
    ...fontOf('body'),
    minHeight: TAP_SIZE + 4,
    padding: space(3),
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors[hasError ? 'risk' : 'border'],
    color: colors.text,
    backgroundColor: colors.card,
  };
}

export interface FieldProps extends LabelProps {
  value: string;
  onChange: (value: string) => void;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  large,
  ...input
}: FieldProps & { large?: boolean } & Omit<TextInputProps, 'onChange'>): ReactElement {
  const style = useFieldStyle(Boolean(error));
  const { muted } = useColors();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        // Enter must not cost a keyboard user their place.
        blurOnSubmit={Platform.OS === 'web' ? false : undefined}
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        placeholderTextColor={muted}
        style={[
          style,
          large && fontOf('title'),
          input.multiline && { minHeight: 2 * TAP_SIZE, textAlignVertical: 'top' },
        ]}
      />
    </Labelled>
  );
}
