import type { RedemptionStatus } from '@campus/contract/coupons';
import type { PublishStatus } from '@campus/contract/publishing';

/** It keeps the store, item and prices that it was issued with. A used one outlasts its member, for the statement. */
export interface RedemptionRow {
  id: string;
  member_id: string | null;
  coupon_id: string;
  store_id: string;
  store_name: string;
  item: string;
  cost: number;
  cash_cents: number;
  code: string;
  status: RedemptionStatus;
  issued_at: number;
  expires_at: number;
  used_at: number | null;
  used_day: string | null;
  confirmation: string | null;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    stores: { id: string; name: string; status: PublishStatus };
    coupons: {
      id: string;
      store_id: string;
      item: string;
      cost: number;
      cash_cents: number;
      valid_days: number;
      status: PublishStatus;
      stock: number;
    };
    stock_changes: { id: string; coupon_id: string; delta: number };
    redemptions: RedemptionRow;
    /** Used coupons, counted as they are used, so that a statement costs the same at any size. */
    store_sales: { store_id: string; day: string; item: string; cash_cents: number; used: number };
  }
}
