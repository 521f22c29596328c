import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { leavePage } from '@/platform/document';
import { t } from '@/platform/i18n';
import { Button, EmptyState, Screen, Stack, useColors } from '@/ui';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title={t('Page not found', '페이지를 찾을 수 없어요')}>
      <EmptyState
        icon="search"
        title={t('There is nothing at this address.', '이 주소에는 아무것도 없어요.')}
      >
        <Button label={t('Go to Home', '홈으로')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  // React remembers that a screen's code failed to download, until the page is loaded again.
  const isUnfetched = error.name === 'AsyncRequireError';
  return (
    <Stack grow role="alert" style={{ justifyContent: 'center', backgroundColor: useColors().ground }}>
      <EmptyState
        icon="circleAlert"
        title={t('This screen could not be shown', '화면을 표시하지 못했어요')}
        text={
          isUnfetched
            ? t(
                'It has not been downloaded yet. Try again once you are connected.',
                '아직 내려받지 못한 화면이에요. 인터넷에 연결되면 다시 시도해 주세요.',
              )
            : t('What you have saved is safe.', '저장한 내용은 안전해요.')
        }
      >
        <Button
          label={t('Try again', '다시 시도')}
          onPress={() => (isUnfetched ? leavePage('') : void retry())}
        />
        {isUnfetched && <Button kind="plain" label={t('Back', '뒤로')} onPress={() => void retry()} />}
      </EmptyState>
    </Stack>
  );
}
