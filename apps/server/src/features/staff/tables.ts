import type { Role } from '@campus/contract/staff';

export type Page = 'console' | 'store';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    staff: {
      id: string;
      email: string;
      role: Role;
      store_id: string | null;
      disabled_at: number | null;
      /** Sealed. */
      factor_secret: string;
      /** The last time step whose code was accepted. Null until the authenticator is enrolled. */
      factor_step: number | null;
      recovery_hashes: string;
    };
    staff_sessions: {
      token_hash: string;
      staff_id: string;
      page: Page;
      verified_at: number | null;
      created_at: number;
      last_seen_at: number;
    };
    /** A null `staff_id` is the command line. */
    audit_log: {
      id: string;
      at: number;
      staff_id: string | null;
      action: string;
      subject: string;
      detail: string;
    };
  }
}
