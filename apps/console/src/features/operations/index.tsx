import { getStatus } from '@campus/contract/operations';
import type { ReactElement } from 'react';
import { useRoute } from '@/platform/api';
import { t } from '@/platform/i18n';
import { badgeCell, DataTable, Loaded, momentCell, Page } from '@/ui';

const jobNames: Record<string, string> = {
  backup: t('Daily backup (SQLite)', '일일 백업(SQLite)'),
  'close-missions': t('Close and pay missions', '미션 종료와 지급'),
  compact: t('Compact the database', '데이터베이스 압축'),
  'count-dashboard': t('Count the dashboard', '대시보드 집계'),
  'expire-coupons': t('Refund expired coupons', '만료 쿠폰 환불'),
  'measure-storage': t('Measure members’ storage', '구성원별 저장 용량 측정'),
  purge: t('Complete deletions', '삭제 요청 처리'),
  'retire-unproven': t('Retire unused accounts', '장기 미인증 계정 정리'),
  'send-mail': t('Send mail', '메일 발송'),
  'sweep-challenges': t('Clear old sign-in codes', '지난 로그인 코드 정리'),
  'sweep-previews': t('Clear import previews', '가져오기 미리 보기 정리'),
  'sweep-rate-limits': t('Clear rate limits', '요청 제한 기록 정리'),
  'sweep-scratch': t('Clear scratch files', '임시 파일 정리'),
  'sweep-sessions': t('Clear ended sign-ins', '끝난 로그인 정리'),
};

export default function StatusPage(): ReactElement {
  const query = useRoute(getStatus);
  const waiting = query.data?.mailWaiting;
  return (
    <Page
      title={t('System status', '시스템 상태')}
      about={query.data && t(`Mail waiting to be sent: ${waiting}`, `발송 대기 중인 메일: ${waiting}`)}
    >
      <Loaded query={query}>
        {({ jobs }) => (
          <DataTable
            rows={jobs}
            empty={t('No job has run yet.', '아직 실행된 작업이 없어요.')}
            columns={{
              [t('Job', '작업')]: (job) => jobNames[job.name] ?? job.name,
              [t('Name in the log', '로그상 이름')]: ({ name }) => ({
                value: name,
                show: () => <code>{name}</code>,
              }),
              [t('Last run', '마지막 실행')]: (job) => momentCell(job.ranAt),
              [t('Result', '결과')]: (job) =>
                job.succeeded
                  ? badgeCell(t('Succeeded', '성공'), 'good')
                  : badgeCell(t('Failed: see the log', '실패: 로그 확인 필요'), 'bad'),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}
