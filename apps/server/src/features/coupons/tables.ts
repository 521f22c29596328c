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
  }
}
