import { Alert, Button, Group, Paper, Skeleton, Stack, Text, Title } from '@mantine/core';
import { useNetwork } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { isRefusal } from '@/platform/api';
import { errorText } from '@/platform/error-text';
import { switchLanguage, t } from '@/platform/i18n';

export function Page({
  title,
  about,
  actions,
  children,
}: {
  title: string;
  about?: string;
  actions?: ReactNode;
  children: ReactNode;
}): ReactElement {
  useEffect(() => void (document.title = `${title} · Campus Health`), [title]);
  const { online } = useNetwork();
  return (
    <Stack w="100%" maw={1100} mx="auto">
      {!online && (
        <Alert color="yellow">
          {t(
            'You’re offline. Nothing can be checked or saved until the connection is back.',
            '오프라인이에요. 다시 연결되면 확인하고 저장할 수 있어요.',
          )}
        </Alert>
      )}
      <Group justify="space-between">
        <Title>{title}</Title>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {about && (
        <Text c="dimmed" maw={760}>
          {about}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export const Panel = ({ title, children }: { title?: string; children: ReactNode }): ReactElement => (
  <Paper p="md" radius="lg" miw={0}>
    <Stack>
      {title && <Title order={2}>{title}</Title>}
      {children}
    </Stack>
  </Paper>
);

export const Failure = ({ error }: { error: Error | null }): ReactElement | null =>
  error && <Alert color="red">{errorText(error)}</Alert>;

export const Outline = (): ReactElement => (
  <Skeleton
    h={240}
    maw={1100}
    mx="auto"
    radius="lg"
    role="progressbar"
    aria-label={t('Loading', '불러오는 중')}
  />
);

/** The outline while a query loads, its failure with a way to try again, or what it gave. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Outline />;
  return (
    <Panel>
      <Failure error={query.error} />
      {!isRefusal(query.error) && (
        <Button mr="auto" onClick={() => void query.refetch()}>
          {t('Try again', '다시 시도')}
        </Button>
      )}
    </Panel>
  );
}

export const LanguageSwitch = (): ReactElement => (
  <Button variant="subtle" onClick={switchLanguage}>
    {t('한국어', 'English')}
  </Button>
);
