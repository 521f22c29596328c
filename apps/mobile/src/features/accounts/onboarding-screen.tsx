import { completeOnboarding } from '@campus/contract/accounts';
import { consentVersions, defaultPreferences, type Profile } from '@campus/domain/accounts';
import type { ReactElement } from 'react';
import { useApi } from '@/platform/data';
import { chosenLanguage, t } from '@/platform/i18n';
import { endSession, updateAccount } from '@/platform/session';
import { Button, Card, Checkbox, Failure, Problem, Screen, Stack, Text } from '@/ui';
import { useFields, type Reading } from '@/ui/form';
import { processingTerms } from './processing-terms';
import { ProfileFields, readProfile, typedProfile, type TypedProfile } from './profile-fields';

type Typed = TypedProfile & { agreed: boolean };

export default function OnboardingScreen(): ReactElement {
  const api = useApi();
  const form = useFields({
    initial: { ...typedProfile(), agreed: false },
    read({ agreed, ...typed }): Reading<Typed, Profile> {
      const reading = readProfile(typed, new Date().getFullYear());
      if (agreed) return reading;
      const problem = t('To continue, tick this box.', '계속하려면 동의 항목을 선택해 주세요.');
      return { problems: { ...('problems' in reading && reading.problems), agreed: problem } };
    },
    async save(profile) {
      const preferences = { ...defaultPreferences, language: chosenLanguage() };
      await updateAccount(
        await api(completeOnboarding, {
          body: { profile, preferences, consentVersion: consentVersions.processing },
        }),
      );
    },
  });
  const consent = form.field('agreed');
  return (
    <Screen
      title={t('Welcome', '환영해요')}
      actions={<Button kind="plain" label={t('Sign out', '로그아웃')} onPress={() => void endSession()} />}
      footer={
        <>
          <Failure text={form.error} />
          <Button label={t('Get started', '시작하기')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Card gap={4} title={t('About you', '기본 정보')}>
        <ProfileFields field={form.field} />
      </Card>
      <Card title={t('Your health data', '건강 정보')}>
        <Text>{processingTerms()}</Text>
        <Stack gap={1}>
          <Checkbox
            label={t('I agree to the processing of my health data', '건강 정보 처리에 동의해요')}
            {...consent}
          />
          <Problem text={consent.error} />
        </Stack>
      </Card>
    </Screen>
  );
}
