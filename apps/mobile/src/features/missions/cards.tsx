import { missions, participations } from '@campus/contract/missions';
import {
  missionPhase,
  ownProgress,
  type CheckIns,
  type Mission,
  type MissionPhase,
} from '@campus/domain/missions';
import { addDays, type IsoDate } from '@campus/domain/time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useCampusDay, usePreferences } from '@/features/accounts';
import { useOnline, useRows, type Live } from '@/platform/data';
import { formatPoints, formatWhen, said, t } from '@/platform/i18n';
import { Badge, Button, Card, ListRow, onDemand, ProgressBar, Stack, Text } from '@/ui';

export interface Listed {
  id: string;
  mission: Mission;
  phase: MissionPhase;
  /** Absent until the member joins. */
  checkIns: CheckIns | undefined;
}

/** Latest start first. */
export function useMissions(): Live<Listed[]> {
  const today = useCampusDay();
  const { hideWeightAndDiet } = usePreferences();
  const [all, joined] = [useRows(missions, { order: 'desc' }), useRows(participations)];
  const data = all.data
    .map(({ id, data: mission }) => ({
      id,
      mission,
      phase: missionPhase(mission, today),
      checkIns: joined.data.find((row) => row.id === id)?.data.checkIns,
    }))
    .filter(
      ({ mission: { recordType }, checkIns }) =>
        checkIns || !hideWeightAndDiet || (recordType !== 'weight' && recordType !== 'diet'),
    );
  return { data, isLoading: all.isLoading || joined.isLoading };
}

export const periodOf = ({ startDate, endDate }: Mission): string =>
  `${formatWhen(startDate, 'day')} – ${formatWhen(endDate, 'day')}`;

export const CheckInSheet = onDemand(() => import('./check-in-sheet'));

export function MissionRow(listed: Listed): ReactElement {
  const { id, mission, phase, checkIns } = listed;
  const online = useOnline();
  const [checking, setChecking] = useState(false);
  const label = t('Check in', '체크인');
  const today = useCampusDay();
  const own = checkIns && ownProgress(mission, checkIns, today);
  const title = said(mission.title);
  const state = own
    ? t(`${own.daysMet} of ${own.days} days`, `${own.days}일 중 ${own.daysMet}일 달성`)
    : t(`up to ${formatPoints(mission.maxPoints)}`, `최대 ${formatPoints(mission.maxPoints)}`);
  return (
    <Stack gap={2}>
      <ListRow
        title={title}
        detail={`${periodOf(mission)} · ${state}`}
        href={{ pathname: '/missions/[id]', params: { id } }}
      >
        {phase === 'active' && own?.metToday && <Badge tone="good" label={t('Done today', '오늘 완료')} />}
        {phase === 'closed' && own && own.pointsSoFar > 0 && (
          <Badge tone="good" label={`+${own.pointsSoFar}`} />
        )}
      </ListRow>
      {own && <ProgressBar label={title} percent={own.percent} />}
      {phase === 'active' && own && !own.metToday && (
        <Button
          kind="secondary"
          label={label}
          name={`${label}: ${title}`}
          disabled={!online}
          onPress={() => setChecking(true)}
        />
      )}
      {checking && <CheckInSheet {...listed} onClose={() => setChecking(false)} />}
    </Stack>
  );
}

function MissionList({
  title,
  empty,
  keep,
}: {
  title: string;
  empty: string;
  keep: (listed: Listed, today: IsoDate) => boolean;
}): ReactElement {
  const { data, isLoading } = useMissions();
  const today = useCampusDay();
  const shown = data.filter((listed) => keep(listed, today)).reverse();
  return (
    <Card
      title={title}
      action={
        <Button
          kind="plain"
          label={t('All missions', '전체 미션')}
          onPress={() => router.push('/missions')}
        />
      }
    >
      {shown.map((listed) => (
        <MissionRow key={listed.id} {...listed} />
      ))}
      {shown.length === 0 && !isLoading && <Text color="muted">{empty}</Text>}
    </Card>
  );
}

/** How long a closed mission stays on Home, with what it paid. */
const RESULT_DAYS = 3;

export const JoinedMissions = (): ReactElement => (
  <MissionList
    title={t('Your missions', '내 미션')}
    empty={t(
      'No missions yet – join one with the rest of campus.',
      '아직 참여한 미션이 없어요. 캠퍼스 사람들과 함께 시작해 보세요.',
    )}
    keep={({ checkIns, mission }, today) =>
      checkIns !== undefined && today <= addDays(mission.endDate, RESULT_DAYS)
    }
  />
);

export const MissionsCard = (): ReactElement => (
  <MissionList
    title={t('Missions', '미션')}
    empty={t(
      'No mission is running. New ones will show here.',
      '진행 중인 미션이 없어요. 새 미션이 여기에 표시돼요.',
    )}
    keep={({ phase }) => phase !== 'closed'}
  />
);
