import { TEAM_MAX_SIZE, type Mission } from '@campus/domain/missions';
import type { Wording } from '@/platform/errors';
import { formatNumber, said, t } from '@/platform/i18n';

export const missionProblems = (): Wording => ({
  mission_ended: t('This mission has ended.', '이미 끝난 미션이에요.'),
  not_today: t(
    'The campus’s day has changed. Check in again for today.',
    '캠퍼스의 날짜가 바뀌었어요. 오늘 날짜로 다시 체크인해 주세요.',
  ),
  unknown_team: t('No team of this mission has that code.', '이 미션에는 그 코드의 팀이 없어요.'),
  team_full: t(
    `That team has all its ${TEAM_MAX_SIZE} members.`,
    `이 팀은 정원 ${TEAM_MAX_SIZE}명이 모두 찼어요.`,
  ),
});

export const targetText = (mission: Mission): string =>
  `${formatNumber(mission.dailyTarget)}${t(' ', '')}${said(mission.unit)}`;
