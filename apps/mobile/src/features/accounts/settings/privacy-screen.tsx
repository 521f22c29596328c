import { endSignIn, listSignIns, withdrawConsent } from '@campus/contract/accounts';
import { requestDeletion } from '@campus/contract/deletion';
import { DAYS_UNTIL_PURGE, type ConsentKind } from '@campus/domain/accounts';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { DownloadRow } from '@/features/export';
import { useApi, useOnline } from '@/platform/data';
import { errorText } from '@/platform/errors';
import { formatWhen, t } from '@/platform/i18n';
import { endSession } from '@/platform/session';
import { attempt, Badge, Button, Card, Confirm, ListRow, Notice, Screen, Text } from '@/ui';
import { useConsent } from '../member';

function ConsentRow({
  kind,
  title,
  effect,
  onWithdraw,
}: {
  kind: ConsentKind;
  title: string;
  effect: string;
  onWithdraw?: () => Promise<void>;
}): ReactElement {
  const { given, givenAt, withdraw } = useConsent(kind);
  const [asking, setAsking] = useState(false);
  const date = formatWhen(givenAt ?? 0);
  const label = t('Withdraw', '철회');
  return (
    <ListRow
      title={title}
      detail={given ? t(`Given on ${date}`, `${date}에 동의`) : t('Not given', '동의하지 않음')}
    >
      {given && (
        <Button kind="plain" label={label} name={`${label}: ${title}`} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <Confirm
          danger
          title={title}
          text={effect}
          label={t('Withdraw consent', '동의 철회')}
          onConfirm={onWithdraw ?? withdraw}
          onClose={() => setAsking(false)}
        />
      )}
    </ListRow>
  );
}

function Devices(): ReactElement {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['sign-ins', useOnline()],
    queryFn: () => api(listSignIns),
  });
  return (
    <Card title={t('Signed-in devices', '로그인된 기기')}>
      <Notice text={error ? errorText(error) : undefined} />
      {data?.signIns.map(({ id, name, lastSeenAt, current }) => (
        <ListRow
          key={id}
          icon="smartphone"
          title={name || t('Browser', '브라우저')}
          detail={formatWhen(lastSeenAt, 'fullMoment')}
        >
          {current ? (
            <Badge tone="good" label={t('This device', '이 기기')} />
          ) : (
            <Button
              kind="plain"
              label={t('Sign out', '로그아웃')}
              onPress={() => attempt(api(endSignIn, { params: { id } }).then(() => refetch()))}
            />
          )}
        </ListRow>
      ))}
    </Card>
  );
}

export default function PrivacyScreen(): ReactElement {
  const api = useApi();
  const [deleting, setDeleting] = useState(false);
  const leave = (): Promise<void> => endSession({ cause: 'deletionRequested' });
  const deletionText = t(
    `You are signed out everywhere at once. Your records, checkups, points and coupons are deleted within ${DAYS_UNTIL_PURGE} days, and leave the backups within 30. Until they are deleted, you can sign in to download them or cancel.`,
    `모든 기기에서 바로 로그아웃돼요. 기록, 검진 결과, 포인트, 쿠폰은 ${DAYS_UNTIL_PURGE}일 안에 삭제되고 백업에서도 30일 안에 사라져요. 삭제되기 전에는 다시 로그인해 내려받거나 취소할 수 있어요.`,
  );
  return (
    <Screen title={t('Privacy', '개인정보')} parent="/settings">
      <Card title={t('Who can see what', '누가 무엇을 볼 수 있나요')}>
        <ListRow
          icon="user"
          title={t('Only you', '나만')}
          detail={t(
            'Records, checkups, answers, plans and lesson history',
            '기록, 검진 결과, 설문 응답, 계획, 학습 이력',
          )}
        />
        <ListRow
          icon="users"
          title={t('Other members', '다른 구성원')}
          detail={t(
            'Mission totals and team averages. Teammates see your nickname.',
            '미션 전체 현황과 팀 평균. 팀원에게는 별명이 보여요.',
          )}
        />
        <ListRow
          icon="school"
          title={t('Programme staff', '운영 담당자')}
          detail={t('Totals for groups of ten or more', '10명 이상 집단의 합계')}
        />
        <ListRow
          icon="ticket"
          title={t('Stores', '매장')}
          detail={t(
            'A coupon’s item and state, never whose it is',
            '쿠폰의 상품과 상태만. 누구의 것인지는 몰라요',
          )}
        />
      </Card>
      <Card title={t('Consents', '동의 내역')}>
        <ConsentRow
          kind="processing"
          title={t('Processing of health data', '건강 정보 처리')}
          effect={deletionText}
          onWithdraw={() => api(withdrawConsent, { params: { kind: 'processing' } }).then(leave)}
        />
        <ConsentRow
          kind="checkupLinking"
          title={t('Linking checkup records', '검진 기록 연동')}
          effect={t(
            'Linked checkups are removed from every device. Those that you added yourself stay.',
            '연동한 검진 결과가 모든 기기에서 삭제돼요. 직접 추가한 결과는 남아요.',
          )}
        />
        <ConsentRow
          kind="outsideAi"
          title={t('AI recommendations', 'AI 추천')}
          effect={t(
            'Nothing more is sent to the AI, and its suggestions are removed. You get guideline-based ones instead.',
            'AI에 더 이상 아무것도 보내지 않고 AI 추천은 삭제돼요. 대신 지침에 따른 추천을 받아요.',
          )}
        />
      </Card>
      <Devices />
      <Card title={t('Take it or delete it', '내려받기와 삭제')}>
        <DownloadRow />
        <Text color="muted">
          {t('Deleting cannot be undone once it is complete.', '삭제가 끝나면 되돌릴 수 없어요.')}
        </Text>
        <Button kind="danger" label={t('Request deletion', '삭제 요청')} onPress={() => setDeleting(true)} />
      </Card>
      {deleting && (
        <Confirm
          danger
          title={t('Delete your account?', '계정을 삭제할까요?')}
          text={deletionText}
          label={t('Delete my data', '내 데이터 삭제')}
          onConfirm={() => api(requestDeletion).then(leave)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
