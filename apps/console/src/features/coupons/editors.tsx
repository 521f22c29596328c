import type { RouteReply } from '@campus/contract';
import { changeStock, saveCoupon, saveStore, type listCatalogue } from '@campus/contract/coupons';
import { Text, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { api, newId } from '@/platform/api';
import { said, t } from '@/platform/i18n';
import { Bilingual, Choice, Editor, Fields, NumberField, Panel } from '@/ui';

export type Catalogue = RouteReply<typeof listCatalogue>;
export type Store = Catalogue['stores'][number];
export type Coupon = Catalogue['coupons'][number];

interface Closes {
  onClose: () => void;
}

export const StoreEditor = ({ store, onClose }: { store: Store } & Closes): ReactElement => (
  <Editor
    title={t('Store', '매장')}
    initial={store}
    schema={saveStore.body}
    save={(body) => api(saveStore, { params: store, body })}
    onClose={onClose}
  >
    {(form) => <TextInput label={t('Name', '이름')} {...form.getInputProps('name')} />}
  </Editor>
);

const couponForm = saveCoupon.body.omit({ cashCents: true }).extend({
  firstStock: saveCoupon.body.shape.firstStock.unwrap(),
  price: z
    .number()
    .min(0)
    .max((saveCoupon.body.shape.cashCents.maxValue ?? 0) / 100),
});

export function CouponEditor({
  coupon,
  isNew,
  stores,
  onClose,
}: { coupon: Coupon; isNew: boolean; stores: Record<string, string> } & Closes): ReactElement {
  // An issued coupon keeps its price, so a new one has no default to overlook.
  const initial = {
    ...coupon,
    price: isNew ? undefined : coupon.cashCents / 100,
    firstStock: isNew ? undefined : coupon.stock,
  };
  const preview = ({ item, cost = 0, storeId, firstStock = 0 }: typeof initial): ReactElement => (
    <Panel title={said(item) || t('Item', '상품')}>
      <Text c="dimmed">
        {t(
          `${cost} points · ${stores[storeId]} · ${firstStock} left`,
          `${cost} 포인트 · ${stores[storeId]} · ${firstStock}개 남음`,
        )}
      </Text>
    </Panel>
  );
  return (
    <Editor
      title={t('Coupon', '쿠폰')}
      initial={initial}
      schema={couponForm}
      save={({ price, ...body }) =>
        api(saveCoupon, {
          params: { id: coupon.id },
          body: { ...body, cashCents: Math.round(price * 100), firstStock: isNew ? body.firstStock : 0 },
        })
      }
      preview={preview}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Choice label={t('Store', '매장')} options={stores} {...form.getInputProps('storeId')} />
          <Bilingual label={t('Item', '상품')} {...form.getInputProps('item')} />
          <Fields>
            <NumberField label={t('Cost in points', '필요 포인트')} {...form.getInputProps('cost')} />
            <NumberField label={t('Paid to the store', '매장 정산 단가')} {...form.getInputProps('price')} />
            <NumberField
              label={t('Valid for (days)', '유효 기간(일)')}
              {...form.getInputProps('validDays')}
            />
            {isNew && (
              <NumberField label={t('First stock', '처음 재고')} {...form.getInputProps('firstStock')} />
            )}
          </Fields>
        </>
      )}
    </Editor>
  );
}

export function StockEditor({ coupon, onClose }: { coupon: Coupon } & Closes): ReactElement {
  const [requestId] = useState(newId);
  return (
    <Editor
      title={said(coupon.item)}
      initial={{ requestId, delta: undefined }}
      schema={changeStock.body}
      save={(body) => api(changeStock, { params: { id: coupon.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <NumberField
          inputMode="text"
          label={t('Add to the stock', '재고에 더할 수량')}
          description={t(
            `Now ${coupon.stock}. A negative number removes.`,
            `현재 ${coupon.stock}개예요. 음수를 입력하면 줄어들어요.`,
          )}
          {...form.getInputProps('delta')}
        />
      )}
    </Editor>
  );
}
