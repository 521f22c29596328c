import { localDay, localInstant, localTime } from '@campus/domain/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatWhen, language } from '@/platform/i18n';
import { Button } from './button';
import { Labelled, type FieldProps } from './text-field';

export interface WhenFieldProps extends FieldProps {
  /** The value is `YYYY-MM-DD` or `HH:MM`. */
  mode: 'date' | 'time';
}

/** iOS shows its picker in place; Android's is a dialog that opens when it is rendered. */
export function WhenField({ mode, value, onChange, ...labels }: WhenFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const instant = mode === 'date' ? localInstant(value, '12:00') : localInstant('2000-01-03', value);
  const isInline = Platform.OS === 'ios';
  const shown = formatWhen(instant, mode);
  return (
    <Labelled {...labels}>
      {!isInline && (
        <Button
          kind="secondary"
          label={shown}
          name={`${shown}, ${labels.label}`}
          onPress={() => setOpen(true)}
        />
      )}
      {(isInline || open) && (
        <DateTimePicker
          mode={mode}
          value={new Date(instant)}
          locale={language.get()}
          accessibilityLabel={labels.label}
          style={{ alignSelf: 'flex-start' }}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, picked) => {
            setOpen(false);
            onChange((mode === 'date' ? localDay : localTime)(picked.getTime()));
          }}
        />
      )}
    </Labelled>
  );
}
