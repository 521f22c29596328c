import { schedules } from '@campus/contract/medications';
import { measurements } from '@campus/contract/records';
import { dosesOn, type Dose } from '@campus/domain/medications';
import { localInstant } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { announceSaved } from '@/features/records';
import { useRow, useRows, useStore, useToday } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import { attempt, Card, Chips, ListRow, optionsOf } from '@/ui';

function DoseRow({ dose: { id, schedule, date, time } }: { dose: Dose }): ReactElement {
  const store = useStore();
  const record = useRow(measurements, id).data;
  const [name, when] = [
    [schedule.name, schedule.dose].filter(Boolean).join(' '),
    formatWhen(localInstant(date, time), 'time'),
  ];
  async function answer(status: 'taken' | 'skipped'): Promise<void> {
    const { takenAt = store.now(), loggedAt = store.now(), note } = record ?? {};
    await store.put(measurements, id, {
      type: 'medication',
      name: schedule.name,
      dose: schedule.dose,
      scheduleId: schedule.course,
      status,
      takenAt,
      loggedAt,
      note,
    });
    if (!record) await announceSaved(store, id);
  }
  return (
    <ListRow title={name} detail={when}>
      <Chips
        bare
        label={`${name}, ${when}`}
        options={optionsOf({ taken: t('Taken', '복용'), skipped: t('Skipped', '건너뜀') })}
        value={record?.type === 'medication' ? record.status : undefined}
        onChange={(status) => attempt(answer(status))}
      />
    </ListRow>
  );
}

export function DosesCard(): ReactElement | null {
  const doses = dosesOn(
    useRows(schedules).data.map(({ data }) => data),
    useToday(),
  );
  return doses.length === 0 ? null : (
    <Card title={t('Today’s doses', '오늘의 복약')}>
      {doses.map((dose) => (
        <DoseRow key={dose.id} dose={dose} />
      ))}
    </Card>
  );
}
