import { passSecondFactor } from '@campus/contract/staff';
import { spacedCode } from '@campus/domain/codes';
import { Button, Code, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Activity, useState, type ReactElement, type ReactNode } from 'react';
import { api, queries } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Failure } from '@/ui';
import { QrCode } from '@/ui/qr-code';
import { Gate, SignOutButton } from './sign-in';

interface Props {
  verified: boolean;
  enrolment?: { secret: string; uri: string };
  children: ReactElement;
}

const RecoveryCodes = ({ codes, onSaved }: { codes: string; onSaved: () => void }): ReactElement => (
  <Gate title={t('Recovery codes', '복구 코드')} isShownOnce onSubmit={onSaved}>
    <Text>
      {t(
        'Keep these somewhere safe. Each works once in place of your authenticator, and they are not shown again.',
        '안전한 곳에 보관하세요. 인증 앱 대신 한 번씩 쓸 수 있고, 다시 볼 수 없어요.',
      )}
    </Text>
    <Code block fz="min(1rem, 8vw)" ta="center">
      {codes}
    </Code>
    <Button
      component="a"
      variant="default"
      download="campus-health-recovery-codes.txt"
      href={`data:text/plain,${encodeURIComponent(codes)}`}
    >
      {t('Download them', '내려받기')}
    </Button>
    <Button type="submit">{t('I have saved them', '저장했어요')}</Button>
  </Gate>
);

export function SecondFactor({ verified, enrolment, children }: Props): ReactNode {
  const [code, setCode] = useState('');
  const passing = useMutation({
    mutationFn: () => api(passSecondFactor, { body: { code } }),
    onSuccess: () => queries.invalidateQueries().then(() => setCode('')),
  });
  const recoveryCodes = passing.data?.recoveryCodes;
  const isIn = verified && !passing.isPending && !recoveryCodes;
  const [wasIn, setWasIn] = useState(isIn);
  if (isIn && !wasIn) setWasIn(true);
  const gate = recoveryCodes ? (
    <RecoveryCodes codes={recoveryCodes.map(spacedCode).join('\n')} onSaved={passing.reset} />
  ) : (
    <Gate title={t('Second factor', '2단계 인증')} onSubmit={passing.mutate}>
      {enrolment && (
        <>
          <Text>
            {t(
              'Scan this with an authenticator app, or type the key into it.',
              '인증 앱으로 스캔하거나 키를 직접 입력하세요.',
            )}
          </Text>
          <QrCode text={enrolment.uri} />
          <Code data-testid="factor-key" fz="sm" ta="center">
            {enrolment.secret}
          </Code>
        </>
      )}
      <TextInput
        size="md"
        autoFocus
        required
        withAsterisk={false}
        autoComplete="one-time-code"
        label={t('Authenticator or recovery code', '인증 앱 코드 또는 복구 코드')}
        value={code}
        onChange={(event) => setCode(event.target.value)}
      />
      <Failure error={passing.error} />
      <Button size="md" type="submit" loading={passing.isPending}>
        {t('Continue', '계속')}
      </Button>
      <SignOutButton page="console" />
    </Gate>
  );
  return (
    <>
      {!isIn && gate}
      {wasIn && <Activity mode={isIn ? 'visible' : 'hidden'}>{children}</Activity>}
    </>
  );
}
