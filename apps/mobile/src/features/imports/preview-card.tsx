import type { ImportPreview } from '@campus/contract/imports';
import { skipReasons, type SkipReason } from '@campus/domain/imports';
import type { ReactElement } from 'react';
import { formatNumber, said, t } from '@/platform/i18n';
import { Badge, Caption, Card, ListRow, Text } from '@/ui';
import { countsText, periodText, sourcesText } from './wording';

export const PreviewCard = ({ preview }: { preview: ImportPreview }): ReactElement => (
  <Card title={t('Preview', '미리 보기')}>
    <Caption>{[sourcesText(preview.sources), periodText(preview)].filter(Boolean).join(' · ')}</Caption>
    {countsText(preview.counts).map((line) => (
      <Text key={line} bold>
        {line}
      </Text>
    ))}
    {Object.keys(preview.counts).length === 0 && (
      <Text bold>{t('Nothing new in this file', '이 파일에는 새 기록이 없어요')}</Text>
    )}
    {preview.alreadyThere > 0 && (
      <Text>
        {t(
          `Already here: ${formatNumber(preview.alreadyThere)}`,
          `이미 있는 기록: ${formatNumber(preview.alreadyThere)}건`,
        )}
      </Text>
    )}
    {preview.units.length > 0 && (
      <Caption>
        {t(`Units read: ${preview.units.join(', ')}`, `읽은 단위: ${preview.units.join(', ')}`)}
      </Caption>
    )}
    {preview.skipped.map(({ reason, count, examples }) => (
      <ListRow
        key={reason}
        title={said(skipReasons[reason as SkipReason] ?? reason)}
        detail={examples.join('; ')}
      >
        <Badge label={t(`${formatNumber(count)} skipped`, `${formatNumber(count)}건 제외`)} />
      </ListRow>
    ))}
  </Card>
);
