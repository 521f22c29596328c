import type { Device } from '@campus/contract/accounts';
import type { Generated } from 'kysely';

export type Audience = 'app' | 'console' | 'store';
export type SignInMethod = 'mail' | 'password' | 'sso';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    members: {
      id: string;
      email: string;
      password_hash: string | null;
      balance: Generated<number>;
      version: Generated<number>;
      /** The latest day on which records earned points, and how many did. */
      record_day: Generated<string>;
      record_slots: Generated<number>;
      /** What the member's data took up at `measured_version`. */
      stored_bytes: Generated<number>;
      measured_version: Generated<number>;
      created_at: number;
      /** The last sign-in that proved the mailbox. */
      proven_at: number;
      last_seen_at: number;
      /** When the member was told that the address must be proven again. */
      warned_at: number | null;
      onboarded_at: number | null;
      deletion_requested_at: number | null;
    };
    sessions: {
      id: string;
      token_hash: string;
      member_id: string;
      device_kind: Device['kind'];
      device_name: string;
      method: SignInMethod;
      created_at: number;
      last_seen_at: number;
    };
    /** Devices that were signed out from afar, and so must wipe their data. */
    ended_sign_ins: { id: string; member_id: string };
    sign_in_challenges: {
      link_hash: string;
      email: string;
      audience: Audience;
      code_hash: string;
      tries: number;
      expires_at: number;
    };
  }
}
