import { addDays } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { formatWhen, t } from '@/platform/i18n';
import { Chip } from './choices';
import { Row } from './layout';
import { Labelled } from './text-field';
import { useRoom } from './theme';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const A_MONDAY = '2024-01-01';

export const weekdayName = (day: number): string => formatWhen(addDays(A_MONDAY, day), 'weekday');

export const describeDays = (days: number[]): string =>
  days.length === 7 ? t('Every day', '매일') : days.map(weekdayName).join(', ');

export const daysProblem = (days: number[]): string | undefined =>
  days.length > 0 ? undefined : t('Choose at least one day.', '요일을 하나 이상 골라 주세요.');

export function WeekdayField({
  value,
  onChange,
  error,
}: {
  value: number[];
  onChange: (days: number[]) => void;
  error?: string;
}): ReactElement {
  const size = useRoom() < 364 ? ({ flexGrow: 0, flexBasis: '23.5%' } as const) : { flexBasis: 0 };
  return (
    <Labelled label={t('Days', '요일')} error={error}>
      <Row wrap gap={1}>
        {EVERY_DAY.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={weekdayName(day)}
            checked={value.includes(day)}
            style={{ ...size, paddingHorizontal: 0 }}
            onPress={() => onChange(EVERY_DAY.filter((other) => value.includes(other) !== (other === day)))}
          />
        ))}
      </Row>
    </Labelled>
  );
}
