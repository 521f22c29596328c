import { listCatalogue, settleHeld } from '@campus/contract/coupons';
import { spacedCode } from '@campus/domain/codes';
import { Alert, Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, newId, useChange, useRoute } from '@/platform/api';
import { formatMoment, formatNumber, said, t } from '@/platform/i18n';
import { DataTable, Failure, Loaded, noText, Page, RowButton, statusNames } from '@/ui';
import { CouponEditor, StockEditor, StoreEditor, type Catalogue } from './editors';

function HeldCoupons({ held }: Pick<Catalogue, 'held'>): ReactElement {
  const settling = useChange((body: { ids: string[]; wereUsed: boolean }) => api(settleHeld, { body }));
  return (
    <>
      <Alert color="yellow">
        {t(
          'These coupons were open in the restored backup, and may have been used since. Ask the stores, mark those that were, and release the rest.',
          '복구한 백업에서 미사용 상태였던 쿠폰이에요. 그 뒤에 사용됐을 수 있으니 매장에 확인해 사용된 것은 표시하고 나머지는 풀어 주세요.',
        )}
      </Alert>
      <DataTable
        title={t('On hold', '확인 중')}
        rows={held}
        empty=""
        columns={{
          [t('Code', '코드')]: ({ code }) => spacedCode(code),
          [t('Store', '매장')]: (row) => row.storeName,
          [t('Item', '상품')]: (row) => said(row.item),
          [t('Issued', '발급')]: (row) => formatMoment(row.issuedAt),
        }}
        actions={({ id }) => (
          <RowButton
            label={t('It was used', '사용됨')}
            onClick={() => settling.mutate({ ids: [id], wereUsed: true })}
          />
        )}
      />
      <Failure error={settling.error} />
      <Button
        loading={settling.isPending}
        onClick={() => settling.mutate({ ids: held.map(({ id }) => id), wereUsed: false })}
      >
        {t('Release all of these', '모두 사용 가능으로 풀기')}
      </Button>
    </>
  );
}

export default function CouponsPage(): ReactElement {
  const query = useRoute(listCatalogue);
  const [editor, setEditor] = useState<ReactElement>();
  const close = (): void => setEditor(undefined);
  const stores = Object.fromEntries(query.data?.stores.map(({ id, name }) => [id, name]) ?? []);
  const [storeId = ''] = Object.keys(stores);
  const newCoupon = (): void =>
    setEditor(
      <CouponEditor
        isNew
        stores={stores}
        coupon={{
          id: newId(),
          storeId,
          item: noText,
          cost: 50,
          cashCents: 0,
          validDays: 7,
          stock: 0,
          status: 'draft',
        }}
        onClose={close}
      />,
    );
  const actions = (
    <>
      <Button
        variant="default"
        onClick={() =>
          setEditor(<StoreEditor store={{ id: newId(), name: '', status: 'published' }} onClose={close} />)
        }
      >
        {t('New store', '새 매장')}
      </Button>
      <Button disabled={!storeId} onClick={newCoupon}>
        {t('New coupon', '새 쿠폰')}
      </Button>
    </>
  );
  return (
    <Page title={t('Stores and coupons', '매장과 쿠폰')} actions={actions}>
      <Loaded query={query}>
        {(data) => (
          <>
            {data.held.length > 0 && <HeldCoupons held={data.held} />}
            <DataTable
              title={t('Coupons', '쿠폰')}
              rows={data.coupons}
              empty={t(
                'No coupons yet. Add a store, then its first coupon.',
                '아직 쿠폰이 없어요. 매장을 추가한 뒤 첫 쿠폰을 만들어 보세요.',
              )}
              columns={{
                [t('Item', '상품')]: (row) => said(row.item),
                [t('Store', '매장')]: (row) => stores[row.storeId],
                [t('Points', '포인트')]: (row) => formatNumber(row.cost),
                [t('Paid to the store', '정산 단가')]: (row) => formatNumber(row.cashCents / 100),
                [t('Stock', '재고')]: (row) => formatNumber(row.stock),
                [t('Status', '상태')]: (row) => statusNames[row.status],
              }}
              actions={(coupon) => (
                <>
                  <RowButton
                    onClick={() =>
                      setEditor(
                        <CouponEditor isNew={false} stores={stores} coupon={coupon} onClose={close} />,
                      )
                    }
                  />
                  <RowButton
                    label={t('Change stock', '재고 변경')}
                    onClick={() => setEditor(<StockEditor coupon={coupon} onClose={close} />)}
                  />
                </>
              )}
            />
            <DataTable
              title={t('Stores', '매장')}
              rows={data.stores}
              empty={t('No stores yet.', '아직 매장이 없어요.')}
              columns={{
                [t('Name', '이름')]: (row) => row.name,
                [t('Status', '상태')]: (row) => statusNames[row.status],
              }}
              actions={(store) => (
                <RowButton onClick={() => setEditor(<StoreEditor store={store} onClose={close} />)} />
              )}
            />
          </>
        )}
      </Loaded>
      {editor}
    </Page>
  );
}
