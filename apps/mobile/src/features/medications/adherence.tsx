import { schedules } from '@campus/contract/medications';
import { measurements } from '@campus/contract/records';
import { adherenceOf, type Adherence as Figures } from '@campus/domain/medications';
import { addDays, localDay, localInstant, localTime, type IsoDate } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';
import type { ReactElement } from 'react';
import { useStoreQuery, useToday } from '@/platform/data';
import { t } from '@/platform/i18n';
import { Caption, ProgressBar, Row, Stack, Text } from '@/ui';

export async function readAdherence(store: LocalStore, first: IsoDate): Promise<Figures[]> {
  const records = await store.list(measurements, {
    group: 'medication',
    from: localInstant(addDays(first, -1)),
  });
  const taken = new Set(
    records.flatMap(({ id, data }) => (data.type === 'medication' && data.status === 'taken' ? [id] : [])),
  );
  return adherenceOf(
    (await store.list(schedules)).map(({ data }) => data),
    taken,
    first,
    { date: localDay(store.now()), time: localTime(store.now()) },
  ).sort((a, b) => a.name.localeCompare(b.name));
}

export function Adherence({ days }: { days: number }): ReactElement {
  const first = addDays(useToday(), 1 - days);
  const { data } = useStoreQuery(['adherence', first], [schedules, measurements], (store) =>
    readAdherence(store, first),
  );
  return (
    <>
      {data?.map(({ name, due, taken }, index) => (
        <Stack key={index} gap={1}>
          <Row spread wrap>
            <Text>{name}</Text>
            <Caption>{t(`${taken} of ${due} doses taken`, `${due}회 중 ${taken}회 복용`)}</Caption>
          </Row>
          <ProgressBar label={name} color="medication" percent={(100 * taken) / due} />
        </Stack>
      ))}
    </>
  );
}
