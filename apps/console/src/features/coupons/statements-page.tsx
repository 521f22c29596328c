import { routeUrl } from '@campus/contract';
import { getCampus } from '@campus/contract/campus';
import { downloadStatement, listStatements } from '@campus/contract/coupons';
import { addDays, dayInZone } from '@campus/domain/time';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useRoute } from '@/platform/api';
import { formatMonth, t } from '@/platform/i18n';
import { Choice, DataTable, Loaded, Page } from '@/ui';

const MONTHS_OFFERED = 36;

function Statements({ thisMonth }: { thisMonth: string }): ReactElement {
  const [month, setMonth] = useState(thisMonth);
  const months = [thisMonth];
  while (months.length < MONTHS_OFFERED) months.push(addDays(`${months.at(-1)}-01`, -1).slice(0, 7));
  return (
    <>
      <Choice
        maw={200}
        label={t('Month', '월')}
        options={Object.fromEntries(months.map((one) => [one, formatMonth(one)]))}
        value={month}
        onChange={({ target }) => setMonth(target.value)}
      />
      <Loaded query={useRoute(listStatements, { query: { month } })}>
        {({ statements }) => (
          <DataTable
            rows={statements}
            empty={t(
              'No stores yet. Add one under Stores and coupons.',
              '아직 매장이 없어요. 매장과 쿠폰에서 추가해 보세요.',
            )}
            columns={{
              [t('Store', '매장')]: (row) => row.name,
              [t('Coupons used', '사용된 쿠폰')]: (row) => row.used,
              [t('Amount owed', '정산 금액')]: (row) => row.cashCents / 100,
            }}
            actions={({ id }) => (
              <Button
                component="a"
                variant="subtle"
                px="xs"
                download
                href={routeUrl(downloadStatement, { params: { id }, query: { month } })}
              >
                {t('Download CSV', 'CSV 내려받기')}
              </Button>
            )}
          />
        )}
      </Loaded>
    </>
  );
}

export default function StatementsPage(): ReactElement {
  return (
    <Page
      title={t('Statements', '정산')}
      about={t(
        'Coupons count in the month that they were used, at the price that they were issued with.',
        '쿠폰은 사용한 달에, 발급 당시의 단가로 정산돼요.',
      )}
    >
      <Loaded query={useRoute(getCampus)}>
        {({ serverTime, timeZone }) => <Statements thisMonth={dayInZone(serverTime, timeZone).slice(0, 7)} />}
      </Loaded>
    </Page>
  );
}
