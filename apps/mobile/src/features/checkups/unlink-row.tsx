import { useState, type ReactElement } from 'react';
import { useConsent } from '@/features/accounts';
import { t } from '@/platform/i18n';
import { Confirm, ListRow } from '@/ui';
import { useCheckups } from './lens';

export function UnlinkRow(): ReactElement | null {
  const { given, withdraw } = useConsent('checkupLinking');
  const [asking, setAsking] = useState(false);
  const title = t('Unlink checkup records', '검진 기록 연동 해제');
  // Linked rows can outlast their consent: a device sends them back after a restore.
  const hasLinked = useCheckups().data.some(({ source }) => source === 'linked');
  if (!given && !hasLinked && !asking) return null;
  return (
    <>
      <ListRow icon="link" title={title} opens onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          danger
          title={title}
          text={t(
            'Linked checkups are removed from every device. Those that you added yourself stay, and you can link again later.',
            '연동한 검진 결과가 모든 기기에서 삭제돼요. 직접 추가한 결과는 남고, 나중에 다시 연동할 수 있어요.',
          )}
          label={t('Unlink', '연동 해제')}
          onConfirm={withdraw}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
