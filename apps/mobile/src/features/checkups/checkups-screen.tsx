import { checkups } from '@campus/contract/checkups';
import { yearOf } from '@campus/domain/time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useConsent } from '@/features/accounts';
import { useOnline, useRows } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import { Button, Card, Columns, Confirm, EmptyState, IconButton, ListRow, Screen, Stack } from '@/ui';
import { CheckupSheet } from './checkup-sheet';
import { LinkFailure, useLinking } from './linking';
import { Overview } from './overview';
import { TrendsCard } from './trends-card';

export default function CheckupsScreen(): ReactElement {
  const { data: rows, isLoading } = useRows(checkups);
  const all = rows.map(({ data }) => data);
  const consent = useConsent('checkupLinking');
  const linking = useLinking();
  const online = useOnline();
  const [sheet, setSheet] = useState<'add' | 'consent'>();
  const close = (): void => setSheet(undefined);
  const sources = {
    manual: t('Added by you', '직접 입력'),
    linked: t('Linked', '연동'),
    imported: t('From a file', '파일에서 가져옴'),
  };

  return (
    <Screen
      title={t('Checkup history', '검진 기록')}
      parent="/health"
      loading={isLoading}
      actions={
        <IconButton
          icon="fileUp"
          label={t('Import a file', '파일 가져오기')}
          onPress={() => router.push('/import')}
        />
      }
      footer={
        <>
          <LinkFailure error={linking.error} />
          <Columns>
            <Button
              kind={consent.given && all.length > 0 ? 'secondary' : 'primary'}
              label={t('Link records', '검진 기록 연동')}
              disabled={!online}
              busy={linking.busy}
              onPress={() => (consent.given ? linking.run() : setSheet('consent'))}
            />
            <Button kind="secondary" label={t('Add manually', '직접 추가')} onPress={() => setSheet('add')} />
          </Columns>
        </>
      }
    >
      {all.length === 0 && (
        <Card>
          <EmptyState
            icon="stethoscope"
            title={t(
              'No checkups yet – link or add one',
              '아직 검진 기록이 없어요. 연동하거나 추가해 보세요',
            )}
            text={t(
              'See how each result has moved over ten years.',
              '10년 동안 수치가 어떻게 변했는지 볼 수 있어요.',
            )}
          />
        </Card>
      )}
      <Overview checkups={all} />
      {all.length > 0 && (
        <>
          <TrendsCard checkups={all} />
          <Card title={t('By year', '연도별')}>
            {[...rows].reverse().map(({ id, data }) => (
              <Stack key={id} testID="checkup">
                <ListRow
                  title={t(`${yearOf(data.date)}`, `${yearOf(data.date)}년`)}
                  detail={`${formatWhen(data.date, 'day')} · ${sources[data.source]}`}
                  href={{ pathname: '/checkups/[id]', params: { id } }}
                />
              </Stack>
            ))}
          </Card>
        </>
      )}
      {sheet === 'add' && <CheckupSheet onClose={close} />}
      {sheet === 'consent' && (
        <Confirm
          title={t('Link your checkup records?', '검진 기록을 연동할까요?')}
          text={t(
            'Your campus’s checkup provider gets your university address, or asks you to sign in, and sends your past results here. Only you can see them. Unlinking in Settings removes them again.',
            '학교의 검진 기관에 학교 이메일 주소를 전달하거나 그곳에 로그인해 지난 검진 결과를 받아 와요. 결과는 나만 볼 수 있고, 설정에서 연동을 해제하면 삭제돼요.',
          )}
          label={t('Agree and link', '동의하고 연동')}
          onConfirm={() => consent.give().then(() => linking.run())}
          onClose={close}
        />
      )}
    </Screen>
  );
}
