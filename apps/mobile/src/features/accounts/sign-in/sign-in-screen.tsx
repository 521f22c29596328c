import {
  beginSingleSignOn,
  requestSignInMail,
  signInWithCode,
  signInWithPassword,
} from '@campus/contract/accounts';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAction } from '@/platform/action';
import { chooseLanguage, language, t } from '@/platform/i18n';
import { publicServer, serverOrigin } from '@/platform/network';
import { leaveFor, onPhone } from '@/platform/outside';
import { useSession, type Ending } from '@/platform/session';
import {
  Button,
  Caption,
  Card,
  Failure,
  IconDisc,
  Notice,
  Row,
  Screen,
  space,
  Stack,
  Text,
  TextField,
} from '@/ui';
import { thisDevice, useDeviceQuestion } from './device';
import { enter } from './enter';
import { usePublicCampus } from './public-campus';
import { signInWording } from './wording';

function endingText(ending: Ending | undefined): string | undefined {
  if (ending?.cause === 'deletionRequested')
    return t(
      'Your deletion request was received, and you are signed out. Sign in again to see or cancel it.',
      '삭제 요청이 접수되어 로그아웃됐어요. 다시 로그인하면 확인하거나 취소할 수 있어요.',
    );
  if (ending?.cause === 'wiped')
    return t(
      'This device was signed out, and its copy of your data was removed.',
      '이 기기에서 로그아웃되었고, 저장된 데이터도 지웠어요.',
    );
  if (ending?.unsent)
    return t(
      'Your sign-in has ended. Sign in again to send the edits that are waiting on this device.',
      '로그인이 만료됐어요. 다시 로그인하면 이 기기에 남은 변경 사항을 보낼게요.',
    );
  return (
    ending && t('Your sign-in has ended. Please sign in again.', '로그인이 만료됐어요. 다시 로그인해 주세요.')
  );
}

export default function SignInScreen(): ReactElement {
  const session = useSession();
  const ending = session.phase === 'signedOut' ? session.ending : undefined;
  const campus = usePublicCampus();
  const { shared, question } = useDeviceQuestion(campus);
  const [step, setStep] = useState<'address' | 'code' | 'password'>('address');
  const [email, setEmail] = useState(ending?.cause === 'expired' ? ending.email : '');
  const [secret, setSecret] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const goTo = (next: typeof step): void => {
    setHasTried(false);
    setSecret('');
    setStep(next);
  };
  const { api } = publicServer;
  const { run, busy, error } = useAction(async (way: typeof step | 'sso') => {
    setHasTried(true);
    const device = thisDevice(shared);
    if (way === 'sso') return leaveFor(await api(beginSingleSignOn, { body: { onPhone } }), shared);
    if (way === 'code')
      return enter(await api(signInWithCode, { body: { email, code: secret, device } }), shared);
    if (way === 'password')
      return enter(await api(signInWithPassword, { body: { email, password: secret, device } }), shared);
    await api(requestSignInMail, { body: { email, language: language.get() } });
    goTo('code');
  }, signInWording(campus));
  const submit = (): void => run(step);
  if (session.phase === 'signedIn') return <Redirect href="/" />;

  return (
    <Screen
      title={t('Sign in', '로그인')}
      actions={
        <Button
          kind="plain"
          label={t('한국어', 'English')}
          onPress={() => chooseLanguage(language.get() === 'en' ? 'ko' : 'en')}
        />
      }
    >
      <Row gap={3} style={{ paddingBottom: space(1) }}>
        <IconDisc name="heartPulse" size={24} />
        <Stack gap={0} grow>
          <Text bold>{campus?.name ?? 'Campus Health'}</Text>
          <Caption>
            {t(
              'Your checkups, daily records and campus missions, in one private place.',
              '검진 결과와 매일의 기록, 캠퍼스 미션을 나만의 공간에서.',
            )}
          </Caption>
        </Stack>
      </Row>
      <Notice text={endingText(ending)} />
      <Card gap={4}>
        {step === 'code' ? (
          <>
            <Text>
              {t(
                `We sent a link and a code to ${email.trim()}. They last 10 minutes.`,
                `${email.trim()} 주소로 링크와 코드를 보냈어요. 10분 동안 쓸 수 있어요.`,
              )}
            </Text>
            <TextField
              key="code"
              large
              autoFocus
              label={t('Code', '코드')}
              inputMode="numeric"
              autoComplete="one-time-code"
              maxLength={20}
              value={secret}
              onChange={setSecret}
              onSubmitEditing={submit}
            />
          </>
        ) : (
          <TextField
            label={t('University e-mail', '학교 이메일')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={254}
            placeholder={campus && `name@${campus.allowedDomains[0]}`}
            value={email}
            onChange={setEmail}
            onSubmitEditing={submit}
          />
        )}
        {step === 'password' && (
          <TextField
            label={t('Password', '비밀번호')}
            secureTextEntry
            autoComplete="current-password"
            value={secret}
            onChange={setSecret}
            onSubmitEditing={submit}
          />
        )}
        <Failure text={hasTried ? error : undefined} />
        {step !== 'code' && question}
        <Button
          label={step === 'address' ? t('Send me a code', '코드 받기') : t('Sign in', '로그인')}
          busy={busy}
          onPress={submit}
        />
        {step === 'address' && campus?.singleSignOn && (
          <Button
            kind="secondary"
            icon="school"
            label={t('Use my university account', '학교 계정으로 로그인')}
            onPress={() => run('sso')}
          />
        )}
        {step === 'address' && (
          <Button
            kind="plain"
            label={t('Use a password', '비밀번호로 로그인')}
            onPress={() => goTo('password')}
          />
        )}
        {step === 'password' && (
          <Button
            kind="plain"
            label={t('Forgot it? Use a mailed code', '비밀번호를 잊었다면 메일 코드로')}
            onPress={() => goTo('address')}
          />
        )}
        {step === 'code' && (
          <Button
            kind="plain"
            label={t('Change address or send again', '주소 변경 또는 다시 받기')}
            onPress={() => goTo('address')}
          />
        )}
      </Card>
      {campus?.demo && (
        <Notice
          text={t(
            'This is a demo, so no mail is sent. Use any address at example.edu and find the code on the demo page.',
            '데모에서는 메일을 보내지 않아요. example.edu 주소를 아무거나 입력하고 데모 페이지에서 코드를 확인하세요.',
          )}
        >
          <Button
            kind="plain"
            label={t('Open the demo page', '데모 페이지 열기')}
            onPress={() => void Linking.openURL(`${serverOrigin}/demo`)}
          />
        </Notice>
      )}
    </Screen>
  );
}
