import type { RouteReply } from '@campus/contract';
import { getDashboard } from '@campus/contract/dashboard';
import { Button, Group, Text } from '@mantine/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '@/platform/api';
import { formatMoment, t } from '@/platform/i18n';

export type Dashboard = RouteReply<typeof getDashboard>;

/** Gives the server's last count at once, and then the one that this visit sets off. */
export const useDashboard = (): UseQueryResult<Dashboard> =>
  useQuery({
    queryKey: [getDashboard.path],
    async queryFn({ client, queryKey }) {
      // Figures that are on show already may be newer than another server's last count.
      if (!client.getQueryData(queryKey)) {
        const last = await api(getDashboard, { query: {} });
        if (!last.isRecounting) return last;
        client.setQueryData(queryKey, last);
      }
      return api(getDashboard, { query: { fresh: 'yes' } });
    },
  });

export function CountedAt({ instant, query }: { instant: number; query: UseQueryResult }): ReactElement {
  const hasFailed = query.isError && !query.isFetching;
  return (
    <Group justify="space-between" gap={0} my="-4px">
      <Text role="status" flex="1 1 10rem" c={hasFailed ? 'var(--risk)' : 'dimmed'} size="sm">
        {t(`Counted ${formatMoment(instant)}`, `${formatMoment(instant)} 기준`)}
        {query.isFetching && t(' · Counting again…', ' · 새로 집계하는 중…')}
        {hasFailed && t(' · Newer figures could not be fetched', ' · 새 수치를 가져오지 못했어요')}
      </Text>
      <Button variant="subtle" px="xs" onClick={() => void query.refetch({ cancelRefetch: false })}>
        {t('Count again', '다시 집계')}
      </Button>
    </Group>
  );
}
