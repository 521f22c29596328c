import { Alert, Button } from '@mantine/core';
import { Component, Suspense, type ReactNode } from 'react';
import { t } from '@/platform/i18n';
import { Outline, Page, Panel } from '@/ui';

/** A page's code is fetched when it first opens, which fails offline and after an upgrade of the server. */
export class PageBoundary extends Component<{ title: string; children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = (): { hasFailed: boolean } => ({ hasFailed: true });

  override render(): ReactNode {
    if (!this.state.hasFailed) return <Suspense fallback={<Outline />}>{this.props.children}</Suspense>;
    return (
      <Page title={this.props.title}>
        <Panel>
          <Alert color="red">
            {t(
              'This page could not be opened. Check the connection, and reload.',
              '페이지를 열지 못했어요. 연결을 확인하고 새로 고침해 주세요.',
            )}
          </Alert>
          <Button mr="auto" onClick={() => location.reload()}>
            {t('Reload', '새로 고침')}
          </Button>
        </Panel>
      </Page>
    );
  }
}
