import { formTeam, getTeams, joinTeam, leaveTeam, TEAM_NAME_LENGTH } from '@campus/contract/missions';
import { spacedCode } from '@campus/domain/codes';
import { SMALLEST_SHOWN_GROUP } from '@campus/domain/missions';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useApi, useOnline } from '@/platform/data';
import { errorText } from '@/platform/errors';
import { counted, t } from '@/platform/i18n';
import { Button, Caption, Card, Columns, Confirm, ListRow, Notice, Text, TextField } from '@/ui';
import { FormSheet, unlessProblems, useFields } from '@/ui/form';
import { missionProblems } from './wording';

function TeamSheet({
  id,
  forming,
  onClose,
}: {
  id: string;
  forming: boolean;
  onClose: () => void;
}): ReactElement {
  const api = useApi();
  const needed = (text: string): string | undefined =>
    text.trim() ? undefined : t('Fill this in.', '입력해 주세요.');
  const form = useFields({
    initial: { team: '', nickname: '' },
    read: (typed) =>
      unlessProblems({ team: needed(typed.team), nickname: needed(typed.nickname) }, () => typed),
    save: ({ team, nickname }) =>
      (forming
        ? api(formTeam, { params: { id }, body: { name: team, nickname } })
        : api(joinTeam, { params: { id }, body: { code: team, nickname } })
      ).then(onClose),
    wording: missionProblems(),
  });
  const title = forming ? t('Form a team', '팀 만들기') : t('Join a team', '팀 참가');
  return (
    <FormSheet title={title} label={title} form={form} onClose={onClose}>
      <TextField
        autoFocus
        label={forming ? t('Team name', '팀 이름') : t('Team code', '팀 코드')}
        autoCorrect={false}
        maxLength={TEAM_NAME_LENGTH}
        {...form.field('team')}
      />
      <TextField
        label={t('Your nickname', '내 별명')}
        hint={t(
          'Teammates see this, never your address or your own rate.',
          '팀원에게는 별명만 보이고, 주소와 내 달성률은 보이지 않아요.',
        )}
        maxLength={TEAM_NAME_LENGTH}
        {...form.field('nickname')}
      />
    </FormSheet>
  );
}

export function TeamsCard({
  id,
  mayJoin,
  mayChange,
  daysMet,
}: {
  id: string;
  mayJoin: boolean;
  mayChange: boolean;
  daysMet: number | undefined;
}): ReactElement {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['teams', id, daysMet, useOnline()],
    placeholderData: keepPreviousData,
    queryFn: () => api(getTeams, { params: { id } }),
  });
  const [sheet, setSheet] = useState<'form' | 'join' | 'leave'>();
  const own = data?.own;
  return (
    <Card title={t('Teams', '팀')}>
      <Notice text={error && !data ? errorText(error) : undefined} />
      {own && (
        <>
          <ListRow icon="users" title={own.name} detail={own.nicknames.join(', ')}>
            {own.standing && (
              <Text bold>
                {t(
                  `No. ${own.standing.rank}, ${own.standing.percent}%`,
                  `${own.standing.rank}위, ${own.standing.percent}%`,
                )}
              </Text>
            )}
          </ListRow>
          <Text selectable>
            {t(`Code for friends: ${spacedCode(own.code)}`, `초대 코드: ${spacedCode(own.code)}`)}
          </Text>
          {mayChange && (
            <Button kind="plain" label={t('Leave the team', '팀 나가기')} onPress={() => setSheet('leave')} />
          )}
        </>
      )}
      {data && !own && mayChange && (
        <Columns>
          <Button kind="secondary" label={t('Form a team', '팀 만들기')} onPress={() => setSheet('form')} />
          <Button kind="secondary" label={t('Join a team', '팀 참가')} onPress={() => setSheet('join')} />
        </Columns>
      )}
      {mayJoin && (
        <Text>
          {t(
            'Join the mission, and you can form or join a team.',
            '미션에 참여하면 팀을 만들거나 팀에 들어갈 수 있어요.',
          )}
        </Text>
      )}
      {data?.ranking.map(({ rank, name, size, percent }, index) => (
        <ListRow key={index} title={`${rank}. ${name}`} detail={counted(size, 'member', 'members', '명')}>
          <Text bold>{`${percent}%`}</Text>
        </ListRow>
      ))}
      <Caption>
        {t(
          `Teams of ${SMALLEST_SHOWN_GROUP} or more are ranked by their average. Teams change nobody’s points.`,
          `${SMALLEST_SHOWN_GROUP}명 이상인 팀은 평균 달성률로 순위가 매겨져요. 팀은 포인트에 영향을 주지 않아요.`,
        )}
      </Caption>
      {sheet === 'leave' && (
        <Confirm
          title={t('Leave the team?', '팀에서 나갈까요?')}
          text={t(
            'You stay in the mission. To come back, you need the team’s code.',
            '미션에는 계속 참여해요. 다시 들어오려면 팀 코드가 필요해요.',
          )}
          label={t('Leave', '나가기')}
          onConfirm={() => api(leaveTeam, { params: { id } }).then(() => refetch())}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet && sheet !== 'leave' && (
        <TeamSheet
          id={id}
          forming={sheet === 'form'}
          onClose={() => {
            setSheet(undefined);
            void refetch();
          }}
        />
      )}
    </Card>
  );
}
