import { joinMission, missionProgress } from '@campus/contract/missions';
import { ownProgress, percentMet, SMALLEST_SHOWN_GROUP } from '@campus/domain/missions';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useCampusDay } from '@/features/accounts';
import { useOnline, useRow, useServerAction } from '@/platform/data';
import { counted, formatDays, formatPoints, said, t } from '@/platform/i18n';
import {
  Button,
  Caption,
  Card,
  EmptyState,
  Failure,
  Figure,
  ListRow,
  Notice,
  ProgressBar,
  Screen,
  Text,
} from '@/ui';
import { Calendar } from './calendar';
import { CheckInSheet, periodOf, useMissions, type Listed } from './cards';

import { TeamsCard } from './teams-card';
import { missionProblems, targetText } from './wording';

function MissionDetail(listed: Listed): ReactElement {
  const { id, mission, phase, checkIns } = listed;
  const today = useCampusDay();
  const online = useOnline();
  const { participants = 0, daysMet, paid } = useRow(missionProgress, id).data ?? {};
  const own = ownProgress(mission, checkIns ?? {}, today);
  const joining = useServerAction((api) => api(joinMission, { params: { id } }), missionProblems());
  const [checking, setChecking] = useState(false);
  const [soFar, reachable] = [formatPoints(own.pointsSoFar), formatPoints(own.reachablePoints)];
  const together = percentMet(daysMet ?? 0, participants * own.days);
  const target = targetText(mission);
  const outcome =
    phase !== 'closed'
      ? t(
          `${soFar} so far, of up to ${reachable}. Paid when the mission closes.`,
          `지금까지 ${soFar}, 최대 ${reachable}까지 받을 수 있어요. 미션이 끝나면 지급돼요.`,
        )
      : paid
        ? t(`You received ${soFar}.`, `${soFar}를 받았어요.`)
        : t(`${soFar} will be paid shortly.`, `곧 ${soFar}가 지급돼요.`);
  const checkInLabel = own.metToday
    ? t('Done today. Change the total', '오늘 완료. 합계 고치기')
    : t('Check in', '체크인');
  const footer = phase !== 'closed' && (
    <>
      <Failure text={checkIns ? undefined : joining.error} />
      {checkIns ? (
        <Button
          kind={own.metToday ? 'secondary' : 'primary'}
          label={phase === 'active' ? checkInLabel : t('You have joined', '참여 신청 완료')}
          disabled={!online || phase !== 'active'}
          onPress={() => setChecking(true)}
        />
      ) : (
        <Button label={t('Join', '참여하기')} disabled={!online} busy={joining.busy} onPress={joining.run} />
      )}
    </>
  );

  return (
    <Screen title={said(mission.title)} parent="/campus" footer={footer}>
      <Card>
        <Text>{said(mission.description)}</Text>
        <ListRow
          icon="flag"
          title={t(`${target} a day`, `하루 ${target}`)}
          detail={t(
            `Up to ${formatPoints(mission.maxPoints)}, by the share of days met`,
            `달성한 날의 비율만큼 최대 ${formatPoints(mission.maxPoints)}`,
          )}
        />
        <ListRow icon="calendarDays" title={periodOf(mission)} detail={formatDays(own.days)} />
        {!checkIns && phase === 'active' && own.reachablePoints < mission.maxPoints && (
          <Notice
            text={t(
              `It has begun, so the most that you can still earn is ${reachable}.`,
              `이미 시작된 미션이라 지금부터는 최대 ${reachable}까지 받을 수 있어요.`,
            )}
          />
        )}
      </Card>
      {checkIns && (
        <Card title={t('Your progress', '내 달성률')}>
          <Figure
            value={`${own.percent}%`}
            unit={t(`${own.daysMet} of ${own.days} days`, `${own.days}일 중 ${own.daysMet}일`)}
          />
          <Text>{outcome}</Text>
          <Calendar mission={mission} checkIns={checkIns} today={today} />
        </Card>
      )}
      <Card
        title={t('All of campus', '캠퍼스 전체')}
        action={<Caption>{counted(participants, 'participant', 'participants', '명 참여')}</Caption>}
      >
        {daysMet === undefined ? (
          <Caption>
            {t(
              `Progress shows once ${SMALLEST_SHOWN_GROUP} people have joined.`,
              `${SMALLEST_SHOWN_GROUP}명 이상 참여하면 전체 현황이 보여요.`,
            )}
          </Caption>
        ) : (
          <>
            <ProgressBar label={t('Community progress', '전체 달성률')} percent={together} />
            <Caption>
              {t(
                `${formatDays(daysMet)} met together, ${together}% of all that is possible`,
                `함께 ${formatDays(daysMet)} 달성, 전체의 ${together}%`,
              )}
            </Caption>
          </>
        )}
      </Card>
      {mission.teamsAllowed && (
        <TeamsCard
          id={id}
          daysMet={daysMet}
          mayJoin={!checkIns && phase !== 'closed'}
          mayChange={checkIns !== undefined && phase !== 'closed' && online}
        />
      )}
      {checking && <CheckInSheet {...listed} onClose={() => setChecking(false)} />}
    </Screen>
  );
}

export default function MissionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, isLoading } = useMissions();
  const listed = data.find((one) => one.id === id);
  return listed && !isLoading ? (
    <MissionDetail {...listed} />
  ) : (
    <Screen title={t('Mission', '미션')} parent="/campus" loading={isLoading}>
      <EmptyState icon="flag" title={t('This mission is not available', '볼 수 없는 미션이에요')} />
    </Screen>
  );
}
