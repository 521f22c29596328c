export interface StoredRow {
  collection: string;
  id: string;
  /** Rises with every write to the same feed, in commit order, and is unique within it. */
  version: number;
  stamp: number;
  /** Escaped as the inside of a JSON string, so that SQL can assemble replies. */
  grouping_key: string;
  sort: number;
  /** JSON, or null for a deleted row. */
  data: string | null;
}

export interface MemberRow extends StoredRow {
  member_id: string;
  /** Empty for a row that the server wrote. */
  device_id: string;
}

export interface Receipt {
  member_id: string;
  device_id: string;
  entry: number;
  stamp: number;
  refused: string | null;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    member_rows: MemberRow;
    /** Moved to `member_rows` at their member's next request. */
    waiting_rows: MemberRow;
    published_rows: StoredRow;
    /** Outcomes that depended on the server's clock, which a repeat of the entry could not work out again. */
    sync_receipts: Receipt;
  }
}
