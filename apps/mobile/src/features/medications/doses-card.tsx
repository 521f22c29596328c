import { schedules } from '@campus/contract/medications';
import { measurements } from '@campus/contract/records';
import { dosesOn, nameWithDose, type Dose } from '@campus/domain/medications';
import { localInstant } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { announceSaved, statusNames } from '@/features/records';
import { useRows, useStore, useStoreQuery, useToday } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import { attempt, Button, Card, Chips, ListRow, optionsOf, Row, Stack, Text, toast } from '@/ui';

type Status = 'taken' | 'skipped';

/** Says whether the dose had no answer before. */
async function answer(store: LocalStore, { id, schedule }: Dose, status: Status): Promise<boolean> {
  const record = await store.get(measurements, id);
  const { takenAt = store.now(), loggedAt = store.now(), note } = record ?? {};
  const { name, dose, course: scheduleId } = schedule;
  await store.put(measurements, id, {
    type: 'medication',
    name,
    dose,
    scheduleId,
    status,
    takenAt,
    loggedAt,
    note,
  });
  return !record;
}

/** The doses of one time of day, which are usually taken together. */
function Round({ doses, when }: { doses: Dose[]; when: string }): ReactElement {
  const store = useStore();
  const ids = doses.map(({ id }) => id);
  const { data: records } = useStoreQuery(['doses', ids], [measurements], (local) =>
    Promise.all(ids.map((id) => local.get(measurements, id))),
  );
  const open = doses.filter((_, place) => records && !records[place]);
  async function takeAll(): Promise<void> {
    for (const dose of open) await answer(store, dose, 'taken');
    toast(t(`Saved ${open.length} doses`, `복약 ${open.length}건을 기록했어요`));
  }
  const label = t('Took them all', '모두 복용');
  return (
    <Stack gap={2}>
      <Row spread wrap gap={0} style={{ minHeight: doses.length > 1 ? 44 : 0 }}>
        <Text bold color="medication">
          {when}
        </Text>
        {open.length > 1 && open.length === doses.length && (
          <Button
            kind="plain"
            icon="check"
            label={label}
            name={`${label}: ${when}`}
            onPress={() => attempt(takeAll())}
          />
        )}
      </Row>
      {doses.map((dose, place) => {
        const name = nameWithDose(dose.schedule);
        const record = records?.[place];
        return (
          <ListRow key={dose.id} title={name}>
            <Chips
              bare
              label={`${name}, ${when}`}
              options={optionsOf(statusNames())}
              value={record?.type === 'medication' ? record.status : undefined}
              onChange={(status) =>
                attempt(
                  answer(store, dose, status).then(async (isNew) => isNew && announceSaved(store, dose.id)),
                )
              }
            />
          </ListRow>
        );
      })}
    </Stack>
  );
}

export function DosesCard(): ReactElement | null {
  const today = useToday();
  const doses = dosesOn(
    useRows(schedules).data.map(({ data }) => data),
    today,
  );
  return doses.length === 0 ? null : (
    <Card
      gap={2}
      title={t('Today’s doses', '오늘의 복약')}
      action={
        <Button
          kind="plain"
          label={t('Schedules', '복약 일정')}
          onPress={() => router.push('/medications')}
        />
      }
    >
      {[...new Set(doses.map(({ time }) => time))].map((time) => (
        <Round
          key={time}
          when={formatWhen(localInstant(today, time), 'time')}
          doses={doses
            .filter((dose) => dose.time === time)
            .sort((a, b) => a.schedule.name.localeCompare(b.schedule.name))}
        />
      ))}
    </Card>
  );
}
