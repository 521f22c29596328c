import { settleHeld } from '@campus/contract/coupons';
import { spacedCode } from '@campus/domain/codes';
import { Alert, Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api } from '@/platform/api';
import { said, t } from '@/platform/i18n';
import { Confirmation, DataTable, momentCell, RowButton } from '@/ui';
import { type Catalogue } from './editors';

export function HeldCoupons({ held }: Pick<Catalogue, 'held'>): ReactElement {
  const [settling, setSettling] = useState<{ ids: string[]; wereUsed: boolean }>();
  const [used, release] = [
    t('It was used', '사용됨으로 표시'),
    t('Release all of these', '모두 사용 가능으로 풀기'),
  ];
  return (
    <>
      <Alert color="yellow">
        {t(
          'These coupons were open in the restored backup, and may have been used since. Ask the stores, mark those that were, and release the rest. Coupons both issued and used after the backup are in no statement: settle those with the stores.',
          '복구한 백업에서 미사용 상태였던 쿠폰이에요. 그 뒤에 사용됐을 수 있으니 매장에 확인해 사용된 것은 표시하고 나머지는 풀어 주세요. 백업 이후에 발급되고 사용된 쿠폰은 정산서에 없으니 매장과 따로 정산해 주세요.',
        )}
      </Alert>
      <DataTable
        title={t('On hold', '확인 중')}
        rows={held}
        columns={{
          [t('Code', '코드')]: ({ code }) => spacedCode(code),
          [t('Store', '매장')]: (row) => row.storeName,
          [t('Item', '상품')]: (row) => said(row.item),
          [t('Issued', '발급')]: (row) => momentCell(row.issuedAt),
        }}
        actions={({ id }) => (
          <RowButton label={used} onClick={() => setSettling({ ids: [id], wereUsed: true })} />
        )}
      />

      <Button
        mr="auto"
        variant="default"
        onClick={() => setSettling({ ids: held.map(({ id }) => id), wereUsed: false })}
      >
        {release}
      </Button>
      {settling && (
        <Confirmation
          title={settling.wereUsed ? used : release}
          label={t('Confirm', '확인')}
          warning={
            settling.wereUsed
              ? t(
                  'The coupon is used up, and the store is owed for it. This cannot be undone.',
                  '쿠폰이 사용 처리되고 매장에 정산돼요. 되돌릴 수 없어요.',
                )
              : t(
                  'They can be used again for at least three days, and are refunded if they then expire. This cannot be undone.',
                  '최소 3일 동안 다시 사용할 수 있고, 그 뒤에 만료되면 환불돼요. 되돌릴 수 없어요.',
                )
          }
          save={() => api(settleHeld, { body: settling })}
          onClose={() => setSettling(undefined)}
        />
      )}
    </>
  );
}
