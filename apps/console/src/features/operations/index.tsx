import { getStatus } from '@campus/contract/operations';
import type { ReactElement } from 'react';
import { useRoute } from '@/platform/api';
import { formatMoment, t } from '@/platform/i18n';
import { DataTable, Loaded, Page } from '@/ui';

export default function StatusPage(): ReactElement {
  const query = useRoute(getStatus);
  const waiting = query.data?.mailWaiting ?? '…';
  return (
    <Page
      title={t('System status', '시스템 상태')}
      about={t(`Mail waiting to be sent: ${waiting}`, `발송 대기 중인 메일: ${waiting}`)}
    >
      <Loaded query={query}>
        {({ jobs }) => (
          <DataTable
            rows={jobs}
            empty={t('No job has run yet.', '아직 실행된 작업이 없어요.')}
            columns={{
              [t('Job', '작업')]: (job) => job.name,
              [t('Last run', '마지막 실행')]: (job) => formatMoment(job.ranAt),
              [t('Result', '결과')]: (job) =>
                job.succeeded ? t('Succeeded', '성공') : t('Failed: see the log', '실패: 로그를 확인하세요'),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}
