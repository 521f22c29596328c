import { listCatalogue } from '@campus/contract/coupons';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { newId, useRoute } from '@/platform/api';
import { said, t } from '@/platform/i18n';
import { badgeCell, DataTable, Loaded, noText, Page, RowButton, statusCell } from '@/ui';
import { CouponEditor, StockEditor, StoreEditor } from './editors';
import { HeldCoupons } from './held-coupons';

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
  const actions = query.data && (
    <>
      <Button
        variant={storeId ? 'default' : 'filled'}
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
                [t('Points', '포인트')]: (row) => row.cost,
                [t('Paid to the store', '정산 단가')]: (row) => row.cashCents / 100,
                [t('Stock', '재고')]: (row) => row.stock,
                [t('Status', '상태')]: (row) =>
                  row.status === 'published' &&
                  data.stores.some(({ id, status }) => id === row.storeId && status !== 'published')
                    ? badgeCell(t('Hidden with its store', '매장과 함께 숨김'))
                    : statusCell(row.status),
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
                [t('Status', '상태')]: (row) => statusCell(row.status),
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
