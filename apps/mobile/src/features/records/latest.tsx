import type { Preferences } from '@campus/domain/accounts';
import { toShown, type Measurement } from '@campus/domain/records';
import type { ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { formatNumber, formatWhen, t } from '@/platform/i18n';
import { Caption, Figure, Stack, Text } from '@/ui';
import { describeRecord } from './describe';

const contextOf = (record: Measurement): string => (record.type === 'glucose' ? record.context : '');

/** "Up 0.5 since Jan 3". A fasting sugar is only held against another fasting one. */
function changeText(record: Measurement, earlier: Measurement[], units: Preferences): string | undefined {
  if (record.type !== 'weight' && record.type !== 'glucose') return undefined;
  const before = earlier.find((other) => contextOf(other) === contextOf(record));
  if (before?.type !== record.type) return undefined;
  const unit = record.type === 'weight' ? units.weightUnit : units.glucoseUnit;
  const change = toShown(record.value1, unit) - toShown(before.value1, unit);
  const [amount, day] = [formatNumber(Math.abs(change), 1), formatWhen(before.takenAt)];
  if (change === 0) return t(`The same as on ${day}`, `${day} 기록과 같아요`);
  return change > 0
    ? t(`Up ${amount} since ${day}`, `${day}보다 ${amount} 올랐어요`)
    : t(`Down ${amount} since ${day}`, `${day}보다 ${amount} 내렸어요`);
}

export function Latest({ record, earlier }: { record: Measurement; earlier: Measurement[] }): ReactElement {
  const units = usePreferences();
  const { title, kind } = describeRecord(record, units);
  const value = /^[\d.,/]*/.exec(title)?.[0] ?? '';
  const when = formatWhen(record.takenAt, 'moment');
  const change = changeText(record, earlier, units);
  return (
    <Stack gap={0}>
      <Caption>{[t(`Latest, ${when}`, `최근 기록, ${when}`), kind].filter(Boolean).join(' · ')}</Caption>
      {record.type === 'diet' || record.type === 'medication' ? (
        <Text size="heading" color={record.type} numberOfLines={2}>
          {title}
        </Text>
      ) : (
        <Figure value={value} unit={title.slice(value.length).trim()} color={record.type} />
      )}
      {change && <Caption color="text">{change}</Caption>}
    </Stack>
  );
}
