import type { CSSProperties, ReactElement } from 'react';
import { Labelled, useFieldStyle } from './text-field';
import { space, WEB_FONT } from './theme';
import type { WhenFieldProps } from './when-field';

export function WhenField({ mode, value, onChange, ...labels }: WhenFieldProps): ReactElement {
  const style = { ...useFieldStyle(Boolean(labels.error)), fontVariant: undefined } as CSSProperties;
  return (
    <Labelled {...labels}>
      <input
        type={mode}
        aria-label={labels.label}
        aria-invalid={Boolean(labels.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...style,
          width: '100%',
          boxSizing: 'border-box',
          borderStyle: 'solid',
          fontFamily: WEB_FONT,
          paddingRight: space(2),
        }}
      />
    </Labelled>
  );
}
