import type { RouteReply } from '@campus/contract';
import { changeStock, saveCoupon, saveStore, type listCatalogue } from '@campus/contract/coupons';
import { NumberInput, Text, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, newId } from '@/platform/api';
import { said, t } from '@/platform/i18n';
import { Bilingual, Choice, Editor, Fields, Panel, StatusField } from '@/ui';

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
    {(form) => (
      <>
        <TextInput label={t('Name', '이름')} {...form.getInputProps('name')} />
        <StatusField {...form.getInputProps('status')} />
      </>
    )}
  </Editor>
);

export function CouponEditor({
  coupon,
  isNew,
  stores,
  onClose,
}: { coupon: Coupon; isNew: boolean; stores: Record<string, string> } & Closes): ReactElement {
  const initial = { ...coupon, firstStock: coupon.stock };
  const preview = ({ item, cost, storeId, firstStock }: typeof initial): ReactElement => (
    <Panel title={said(item)}>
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
      schema={saveCoupon.body}
      save={(body) =>
        api(saveCoupon, {
          params: { id: coupon.id },
          body: { ...body, firstStock: isNew ? body.firstStock : 0 },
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
            <NumberInput
              hideControls
              label={t('Cost in points', '필요 포인트')}
              {...form.getInputProps('cost')}
            />
            <NumberInput
              hideControls
              decimalScale={2}
              thousandSeparator=","
              label={t('Paid to the store', '매장 정산 단가')}
              defaultValue={coupon.cashCents / 100}
              error={form.errors.cashCents}
              onChange={(price) => form.setFieldValue('cashCents', Math.round(Number(price) * 100))}
            />
            <NumberInput
              hideControls
              label={t('Valid for (days)', '유효 기간(일)')}
              {...form.getInputProps('validDays')}
            />
            {isNew && (
              <NumberInput
                hideControls
                label={t('First stock', '처음 재고')}
                {...form.getInputProps('firstStock')}
              />
            )}
          </Fields>
          <StatusField {...form.getInputProps('status')} />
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
      initial={{ requestId, delta: '' }}
      schema={changeStock.body}
      save={(body) => api(changeStock, { params: { id: coupon.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <NumberInput
          hideControls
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
