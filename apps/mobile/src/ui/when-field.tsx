import { localDay, localInstant, localTime } from '@campus/domain/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatWhen, language } from '@/platform/i18n';
import { Button } from './button';
import { Labelled, type FieldProps } from './text-field';

export interface WhenFieldProps extends FieldProps {
  /** The value is `YYYY-MM-DD` or `HH:MM`. */
  mode: 'date' | 'time';
}

/** iOS shows its picker in place. Android's dialog is opened by a call, since its component opens it anew at each render. */
export function WhenField({ mode, value, onChange, ...labels }: WhenFieldProps): ReactElement {
  const instant = mode === 'date' ? localInstant(value, '12:00') : localInstant('2000-01-03', value);
  const shown = formatWhen(instant, mode);
  const picker = {
    mode,
    value: new Date(instant),
    onValueChange: (_event: unknown, picked: Date): void =>
      onChange((mode === 'date' ? localDay : localTime)(picked.getTime())),
  };
  return (
    <Labelled {...labels}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          locale={language.get()}
          accessibilityLabel={labels.label}
          style={{ alignSelf: 'flex-start' }}
        />
      ) : (
        <Button
          kind="secondary"
          label={shown}
          name={`${shown}, ${labels.label}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </Labelled>
  );
}
