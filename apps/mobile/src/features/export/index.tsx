import { downloadData } from '@campus/contract/export';
import type { ReactElement } from 'react';
import { useAction } from '@/platform/action';
import { useServer } from '@/platform/data';
import { saveDownload } from '@/platform/files';
import { t } from '@/platform/i18n';
import { Button, Caption, Failure } from '@/ui';

export function DownloadRow(): ReactElement {
  const server = useServer();
  const { run, busy, error } = useAction(() => saveDownload(server, downloadData));
  return (
    <>
      <Button
        kind="secondary"
        icon="download"
        label={t('Download my data', '내 데이터 내려받기')}
        busy={busy}
        onPress={run}
      />
      <Caption>
        {t(
          'Everything, as CSV files for a spreadsheet and a FHIR bundle for a clinic.',
          '모든 데이터를 스프레드시트용 CSV와 의료기관용 FHIR 파일로 받아요.',
        )}
      </Caption>
      <Failure text={error} />
    </>
  );
}
