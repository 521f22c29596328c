import { withdrawConsent } from '@campus/contract/accounts';
import { useState, type ReactElement } from 'react';
import { DownloadRow } from '@/features/export';
import { useAction } from '@/platform/action';
import { useApi } from '@/platform/data';
import { t } from '@/platform/i18n';
import { endSession } from '@/platform/session';
import { Button, Card, Confirm, Failure, Screen, Text } from '@/ui';
import { useConsent } from './member';
import { processingTerms } from './processing-terms';

/** For a member who agreed to an earlier wording. */
export default function RenewConsentScreen(): ReactElement {
  const api = useApi();
  const agreeing = useAction(useConsent('processing').give);
  const [declining, setDeclining] = useState(false);
  return (
    <Screen title={t('The consent text has changed', '동의 내용이 바뀌었어요')}>
      <Card title={t('Your health data', '건강 정보')}>
        <Text>{processingTerms()}</Text>
        <Failure text={agreeing.error} />
        <Button
          label={t('Agree and continue', '동의하고 계속하기')}
          busy={agreeing.busy}
          onPress={agreeing.run}
        />
        <DownloadRow />
        <Button
          kind="plain"
          label={t('I do not agree', '동의하지 않아요')}
          onPress={() => setDeclining(true)}
        />
      </Card>
      {declining && (
        <Confirm
          danger
          title={t('Delete your account?', '계정을 삭제할까요?')}
          text={t(
            'Without your consent, your data cannot be kept.',
            '동의 없이는 데이터를 보관할 수 없어요.',
          )}
          label={t('Delete my data', '내 데이터 삭제')}
          onConfirm={() =>
            api(withdrawConsent, { params: { kind: 'processing' } }).then(() =>
              endSession({ cause: 'deletionRequested' }),
            )
          }
          onClose={() => setDeclining(false)}
        />
      )}
    </Screen>
  );
}
