import { listCatalogue } from '@campus/contract/coupons';
import { listAudit, listStaff } from '@campus/contract/staff';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useRoute } from '@/platform/api';
import { said, t } from '@/platform/i18n';
import { DataTable, Loaded, momentCell, Page, type Cell } from '@/ui';
import { actionNames, detailText } from './audit-words';

/** As long as an account's id. A longer one is cut, and is still found by all of it. */
const ID_SHOWN = 16;

const idCell = (id: string): Cell =>
  id.length > ID_SHOWN ? { value: id, show: () => <span title={id}>{id.slice(0, ID_SHOWN)}…</span> } : id;

export default function AuditPage(): ReactElement {
  const [before, setBefore] = useState<string>();
  const query = useRoute(listAudit, { query: { before } });
  const addresses = new Map(useRoute(listStaff).data?.staff.map(({ id, email }) => [id, email]));
  const items = new Map(useRoute(listCatalogue).data?.coupons.map(({ id, item }) => [id, said(item)]));
  const hasOlder = query.data?.entries.length === 200;
  const actions = (hasOlder || before) && (
    <>
      <Button variant="default" disabled={!before} onClick={() => setBefore(undefined)}>
        {t('Newest', '최신')}
      </Button>
      <Button
        variant="default"
        disabled={!hasOlder}
        onClick={() => setBefore(query.data?.entries.at(-1)?.id)}
      >
        {t('Older', '이전')}
      </Button>
    </>
  );
  return (
    <Page
      title={t('Audit log', '감사 기록')}
      about={t(
        'Every staff action. Nobody can change or remove an entry.',
        '담당자의 모든 작업이에요. 누구도 고치거나 지울 수 없어요.',
      )}
      actions={actions}
    >
      <Loaded query={query}>
        {({ entries }) => (
          <DataTable
            rows={entries}
            empty={t('No entries.', '기록이 없어요.')}
            columns={{
              [t('When', '시각')]: (entry) => momentCell(entry.at),
              [t('Who', '담당자')]: (entry) => entry.staff || t('Command line', '명령줄'),
              [t('What', '작업')]: (entry) => actionNames[entry.action] ?? entry.action,
              [t('Subject', '대상')]: ({ subject }) =>
                addresses.get(subject) ?? items.get(subject) ?? idCell(subject),
              [t('Detail', '내용')]: (entry) => detailText(entry.detail),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}
