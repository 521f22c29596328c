import { errorCode, type Route, type RouteReply } from '@campus/contract';
import { requestStaffMail, signInStaff, signOutStaff } from '@campus/contract/staff';
import { Button, Container, Group, Stack, Text, TextInput } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Activity, useState, type ReactElement, type ReactNode } from 'react';
import { api, showFailure, useChange } from '@/platform/api';
import { language, t } from '@/platform/i18n';
import { Failure, LanguageSwitch, Loaded, Page, Panel } from '@/ui';

type StaffPage = 'console' | 'store';

export const Gate = ({
  title,
  onSubmit,
  isShownOnce,
  children,
}: {
  title: string;
  onSubmit: () => void;
  /** Switching the language reloads the page, which would lose it. */
  isShownOnce?: boolean;
  children: ReactNode;
}): ReactElement => (
  <Container component="main" size={460} py="xl">
    <Group justify="space-between" gap={0} mih={44}>
      <Text fw={600} c="var(--action)">
        Campus Health
      </Text>
      {!isShownOnce && <LanguageSwitch />}
    </Group>
    <Page title={title}>
      <Panel>
        <form
          onSubmit={(event) => {
            event.preventDefault();
            onSubmit();
          }}
        >
          <Stack>{children}</Stack>
        </form>
      </Panel>
    </Page>
  </Container>
);

function SignIn({ page }: { page: StaffPage }): ReactElement {
  const [token, setToken] = useState(location.hash.slice(1));
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const mailing = useMutation({
    mutationFn: () => api(requestStaffMail, { body: { page, email, language } }),
  });
  const signingIn = useChange(async () => {
    history.replaceState(null, '', token ? `/${page}` : location.pathname);
    await api(signInStaff, { body: { page, proof: token ? { token } : { email, code } } }).finally(() =>
      setToken(''),
    );
  });
  const hasProof = token !== '' || mailing.isSuccess;
  return (
    <Gate
      title={page === 'store' ? t('Store sign-in', '매장 로그인') : t('Console sign-in', '콘솔 로그인')}
      onSubmit={() => (hasProof ? signingIn : mailing).mutate()}
    >
      {!hasProof && (
        <TextInput
          size="md"
          type="email"
          autoComplete="email"
          autoFocus
          required
          withAsterisk={false}
          label={t('E-mail address', '이메일 주소')}
          value={email}
          onChange={(event) => setEmail(event.target.value)}
        />
      )}
      {mailing.isSuccess && (
        <>
          <Text>
            {t(
              `If ${email} belongs to staff, a code is on its way.`,
              `${email} 주소가 담당자 계정이라면 코드를 보냈어요.`,
            )}
          </Text>
          <TextInput
            size="md"
            autoFocus
            required
            withAsterisk={false}
            inputMode="numeric"
            autoComplete="one-time-code"
            label={t('Code', '코드')}
            value={code}
            onChange={(event) => setCode(event.target.value)}
          />
        </>
      )}
      <Failure error={mailing.error ?? signingIn.error} />
      <Button size="md" type="submit" loading={mailing.isPending || signingIn.isPending}>
        {hasProof ? t('Sign in', '로그인') : t('Send me a code', '코드 받기')}
      </Button>
      {/* The wrong page mails no code, and may not say so. */}
      {!hasProof && (
        <Button component="a" variant="subtle" href={page === 'store' ? '/console' : '/store'}>
          {page === 'store'
            ? t('I’m an operator or admin', '운영자·관리자 로그인')
            : t('I’m a store clerk', '매장 직원 로그인')}
        </Button>
      )}
      {mailing.isSuccess && (
        <Button
          variant="subtle"
          onClick={() => {
            mailing.reset();
            signingIn.reset();
            setCode('');
          }}
        >
          {t('Change address or send again', '주소 변경 또는 다시 받기')}
        </Button>
      )}
    </Gate>
  );
}

/** Shows the sign-in until `route`, which takes no input, answers. */
export function SignedIn<R extends Route>({
  page,
  route,
  children,
}: {
  page: StaffPage;
  route: R;
  children: (reply: RouteReply<R>) => ReactNode;
}): ReactElement {
  const query = useQuery({
    queryKey: [route.path],
    meta: { isSignIn: true },
    queryFn: () =>
      (api as (route: R) => Promise<RouteReply<R>>)(route).catch((error: unknown) =>
        errorCode(error) === 'signed_out' ? null : Promise.reject(error),
      ),
  });
  // Hidden and not unmounted, so that a form outlives a sign-in that ends while it is being filled in.
  const [last, setLast] = useState(query.data);
  if (query.data && query.data !== last) setLast(query.data);
  return (
    <>
      {query.data === null && <SignIn page={page} />}
      {query.data === undefined && (
        <Container component="main" size={460} py="xl">
          <Page title="Campus Health">
            <Loaded query={query}>{() => null}</Loaded>
          </Page>
        </Container>
      )}
      {last && <Activity mode={query.data ? 'visible' : 'hidden'}>{children(last)}</Activity>}
    </>
  );
}

export function SignOutButton({ page }: { page: StaffPage }): ReactElement {
  const signingOut = useMutation({
    mutationFn: () => api(signOutStaff, { body: { page } }),
    onSuccess: () => location.reload(),
    onError: showFailure,
  });
  return (
    <Button variant="subtle" onClick={() => signingOut.mutate()}>
      {t('Sign out', '로그아웃')}
    </Button>
  );
}
