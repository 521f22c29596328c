import { cancelDeletion } from '@campus/contract/deletion';
import type { ReactElement } from 'react';
import { DownloadRow } from '@/features/export';
import { useAction } from '@/platform/action';
import { useSignedIn } from '@/platform/data';
import { formatWhen, t } from '@/platform/i18n';
import { endSession, updateAccount } from '@/platform/session';
import { Button, Caption, Card, EmptyState, Failure, Screen } from '@/ui';

export default function DeletingScreen(): ReactElement {
  const { account, server } = useSignedIn();
  const cancelling = useAction(async () => updateAccount(await server.api(cancelDeletion)), {
    proof_needed: t(
      'This address has not been confirmed for a year. Sign out, and sign in with a mailed code to keep the account.',
      '1년 동안 이 주소가 확인되지 않았어요. 계정을 유지하려면 로그아웃한 뒤 메일 코드로 로그인해 주세요.',
    ),
  });
  const date = formatWhen(account.purgeAt ?? 0);
  return (
    <Screen title={t('Deletion pending', '삭제 대기 중')}>
      <Card>
        <EmptyState
          icon="trash"
          title={t(`Your data will be deleted by ${date}`, `${date}까지 데이터가 삭제돼요`)}
          text={t(
            'Until then you can download it, or keep your account.',
            '그 전까지는 데이터를 내려받거나 계정을 유지할 수 있어요.',
          )}
        />
        <DownloadRow />
      </Card>
      <Failure text={cancelling.error} />
      <Button label={t('Cancel the deletion', '삭제 취소')} busy={cancelling.busy} onPress={cancelling.run} />
      <Caption centered>
        {t(
          'Cancelling renews your consent to the processing of your health data.',
          '취소하면 건강 정보 처리에 다시 동의하게 돼요.',
        )}
      </Caption>
      <Button kind="plain" label={t('Sign out', '로그아웃')} onPress={() => void endSession()} />
    </Screen>
  );
}
