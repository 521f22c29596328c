import { parseAmount } from '@campus/domain/text';
import { TextInput, type TextInputProps } from '@mantine/core';
import { useState, type ReactElement } from 'react';

interface Props extends Omit<TextInputProps, 'value' | 'onChange'> {
  /** Undefined while the field is blank, and NaN while it holds no number. */
  value?: number;
  onChange: (value: number | undefined) => void;
}

const numberIn = (text: string): number | undefined =>
  text.trim() === '' ? undefined : (parseAmount(text) ?? NaN);

/** Keeps what was typed. Mantine's NumberInput makes every comma a decimal point, so that 2,500 is 2.5. */
export function NumberField({ value, onChange, ...input }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      {...input}
      value={Object.is(numberIn(typed), value) ? typed : String(value ?? '')}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(numberIn(target.value));
      }}
    />
  );
}
