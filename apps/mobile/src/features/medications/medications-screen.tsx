import type { Row as Stored } from '@campus/contract';
import { schedules } from '@campus/contract/medications';
import { latestOfEachCourse, nameWithDose, type Schedule } from '@campus/domain/medications';
import { localInstant } from '@campus/domain/time';
import { useState, type ReactElement } from 'react';
import { DoseReminderSwitch } from '@/features/reminders';
import { useRows, useToday } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import { Button, Caption, Card, EmptyState, ListRow, Screen } from '@/ui';
import { describeDays } from '@/ui/weekday-field';
import { ScheduleSheet } from './schedule-sheet';

export default function MedicationsScreen(): ReactElement {
  const { data, isLoading } = useRows(schedules);
  const latest = latestOfEachCourse(data.map((row) => row.data));
  const current = data
    .filter((row) => !row.data.endDate && latest.includes(row.data))
    .sort((a, b) => a.data.name.localeCompare(b.data.name));
  const today = useToday();
  const timesOf = ({ times }: Schedule): string =>
    times.map((time) => formatWhen(localInstant(today, time), 'time')).join(', ');
  const [sheet, setSheet] = useState<{ editing?: Stored<Schedule> }>();
  return (
    <Screen
      title={t('Medication schedules', '복약 일정')}
      parent="/records"
      loading={isLoading}
      footer={<Button icon="plus" label={t('Add a schedule', '일정 추가')} onPress={() => setSheet({})} />}
    >
      <Card>
        {current.length === 0 && (
          <EmptyState
            icon="pill"
            color="medication"
            title={t(
              'No schedules yet – add what you take',
              '아직 일정이 없어요. 복용하는 약을 추가해 보세요',
            )}
            text={t(
              'Each day’s doses then wait on Home, one tap each.',
              '그날의 복약이 홈에 표시되고, 한 번 눌러 기록할 수 있어요.',
            )}
          />
        )}
        {current.map((row) => (
          <ListRow
            key={row.id}
            icon="pill"
            color="medication"
            title={nameWithDose(row.data)}
            detail={`${timesOf(row.data)} · ${describeDays(row.data.days)}`}
            opens
            onPress={() => setSheet({ editing: row })}
          />
        ))}
      </Card>
      {current.length > 0 && (
        <Card>
          <DoseReminderSwitch />
        </Card>
      )}
      <Caption>
        {t(
          'Campus Health only keeps your notes. Ask your prescriber about doses.',
          '캠퍼스 헬스는 기록만 도와요. 용량은 처방한 의료진과 상의하세요.',
        )}
      </Caption>
      {sheet && <ScheduleSheet editing={sheet.editing} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
