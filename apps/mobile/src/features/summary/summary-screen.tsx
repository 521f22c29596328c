import { checkups } from '@campus/contract/checkups';
import { schedules } from '@campus/contract/medications';
import { measurements } from '@campus/contract/records';
import { useState, type ReactElement } from 'react';
import { usePreferences, useProfile } from '@/features/accounts';
import { useLens } from '@/features/checkups';
import { useAction } from '@/platform/action';
import { useStoreQuery, useToday } from '@/platform/data';
import { printPage } from '@/platform/files';
import { formatDays, language, t } from '@/platform/i18n';
import { Button, Chips, Failure, Screen, Skeleton } from '@/ui';
import { HtmlPage } from '@/ui/html-page';
import { summaryPage } from './summary';

export default function SummaryScreen(): ReactElement {
  const [days, setDays] = useState(90);
  const request = {
    days,
    today: useToday(),
    profile: useProfile(),
    units: usePreferences(),
    lens: useLens(),
  };
  const { data: html } = useStoreQuery(
    ['summary', request, language.get()],
    [checkups, measurements, schedules],
    (store) => summaryPage(store, request),
  );
  const printing = useAction(() => printPage(html ?? ''));
  const title = t('Doctor’s summary', '진료용 요약');
  return (
    <Screen
      fill
      title={title}
      parent="/health"
      footer={
        <>
          <Chips
            bare
            label={t('Period', '기간')}
            options={[14, 30, 90, 365].map((value) => ({ value, label: formatDays(value) }))}
            value={days}
            onChange={setDays}
          />
          <Failure text={printing.error} />
          <Button
            icon="printer"
            label={t('Print or save as PDF', '인쇄 또는 PDF로 저장')}
            disabled={!html}
            busy={printing.busy}
            onPress={printing.run}
          />
        </>
      }
    >
      {html ? <HtmlPage title={title} html={html} /> : <Skeleton />}
    </Screen>
  );
}
