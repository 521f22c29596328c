import { PASSWORD_LENGTH, requestSignInMail, setPassword } from '@campus/contract/accounts';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/platform/action';
import { useSignedIn } from '@/platform/data';
import { language, t } from '@/platform/i18n';
import { updateAccount } from '@/platform/session';
import { Button, Failure, TextField, toast } from '@/ui';
import { FormSheet, unlessProblems, useFields } from '@/ui/form';
import { signInWording } from '../sign-in/wording';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { account, server } = useSignedIn();
  const [isMailed, setIsMailed] = useState(false);
  const mailing = useAction(async () => {
    await server.api(requestSignInMail, { body: { email: account.email, language: language.get() } });
    setIsMailed(true);
  });
  const rule = t(
    `At least ${PASSWORD_LENGTH.min} characters. A few words work well.`,
    `${PASSWORD_LENGTH.min}자 이상으로 정해 주세요. 단어 몇 개를 이어도 좋아요.`,
  );
  const form = useFields({
    initial: { password: '', currentPassword: '', code: '' },
    read: (typed) =>
      unlessProblems(
        { password: typed.password.length < PASSWORD_LENGTH.min ? rule : undefined },
        () => typed,
      ),
    async save(body) {
      await updateAccount(await server.api(setPassword, { body }));
      toast(t('Password saved', '비밀번호를 저장했어요'));
      onClose();
    },
    wording: {
      ...signInWording(),
      fresh_sign_in_needed: t(
        'First confirm that it is you, with a mailed code or your current password.',
        '메일 코드나 현재 비밀번호로 먼저 본인 확인을 해 주세요.',
      ),
    },
  });
  return (
    <FormSheet title={t('Password', '비밀번호')} form={form} onClose={onClose}>
      <TextField
        label={t('New password', '새 비밀번호')}
        hint={rule}
        secureTextEntry
        autoComplete="new-password"
        maxLength={PASSWORD_LENGTH.max}
        {...form.field('password')}
      />
      {account.hasPassword && !isMailed && (
        <TextField
          label={t('Current password', '현재 비밀번호')}
          secureTextEntry
          autoComplete="current-password"
          {...form.field('currentPassword')}
        />
      )}
      {isMailed ? (
        <TextField
          label={t('Code from the mail', '메일로 받은 코드')}
          inputMode="numeric"
          autoComplete="one-time-code"
          maxLength={20}
          {...form.field('code')}
        />
      ) : (
        <Button
          kind="secondary"
          label={t('Confirm with a mailed code', '메일 코드로 본인 확인')}
          busy={mailing.busy}
          onPress={mailing.run}
        />
      )}
      <Failure text={mailing.error} />
    </FormSheet>
  );
}
