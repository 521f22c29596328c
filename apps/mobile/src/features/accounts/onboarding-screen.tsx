import { completeOnboarding } from '@campus/contract/accounts';
import { consentVersions, defaultPreferences } from '@campus/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useApi } from '@/platform/data';
import { t } from '@/platform/i18n';
import { endSession, updateAccount } from '@/platform/session';
import { Button, Card, Checkbox, Failure, Screen, Text } from '@/ui';
import { useFields } from '@/ui/form';
import { processingTerms } from './processing-terms';
import { ProfileFields, readProfile, typedProfile } from './profile-fields';

export default function OnboardingScreen(): ReactElement {
  const api = useApi();
  const [agreed, setAgreed] = useState(false);
  const [isUnagreed, setIsUnagreed] = useState(false);
  const form = useFields({
    initial: typedProfile(),
    read: (typed) => readProfile(typed, new Date().getFullYear()),
    async save(profile) {
      setIsUnagreed(!agreed);
      if (!agreed) return;
      await updateAccount(
        await api(completeOnboarding, {
          body: { profile, preferences: defaultPreferences, consentVersion: consentVersions.processing },
        }),
      );
    },
  });
  return (
    <Screen
      title={t('Welcome', '환영해요')}
      actions={<Button kind="plain" label={t('Sign out', '로그아웃')} onPress={() => void endSession()} />}
      footer={
        <>
          <Failure
            text={
              isUnagreed && !agreed
                ? t(
                    'To continue, tick the box under “Your health data”.',
                    '계속하려면 ‘건강 정보’의 동의 항목을 선택해 주세요.',
                  )
                : form.error
            }
          />
          <Button label={t('Get started', '시작하기')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Card gap={4} title={t('About you', '기본 정보')}>
        <ProfileFields field={form.field} />
      </Card>
      <Card title={t('Your health data', '건강 정보')}>
        <Text>{processingTerms()}</Text>
        <Checkbox
          label={t('I agree to the processing of my health data', '건강 정보 처리에 동의해요')}
          value={agreed}
          onChange={setAgreed}
        />
      </Card>
    </Screen>
  );
}
