import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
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

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Stack grow role="alert" style={{ justifyContent: 'center', backgroundColor: useColors().ground }}>
      <EmptyState
        icon="circleAlert"
        title={t('This screen could not be shown', '화면을 표시하지 못했어요')}
        text={t('What you have saved is safe.', '저장한 내용은 안전해요.')}
      >
        <Button label={t('Try again', '다시 시도')} onPress={() => void retry()} />
      </EmptyState>
    </Stack>
  );
}
