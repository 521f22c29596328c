import type { PublishStatus } from '@campus/contract/publishing';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    missions: {
      id: string;
      definition: string;
      status: PublishStatus;
      start_date: string;
      end_date: string;
      participants: Generated<number>;
      days_met: Generated<number>;
      locked_at: number | null;
      /** From here on no check-in counts, whatever another server's clock says. */
      closing_at: number | null;
      /** Everyone has been paid. */
      closed_at: number | null;
    };
    participations: {
      mission_id: string;
      member_id: string;
      joined_at: number;
      days_met: number;
      team_id: string | null;
      nickname: string | null;
    };
    teams: {
      id: string;
      mission_id: string;
      name: string;
      code: string;
      size: number;
      /** The members' average of days met, times `SCORE_SCALE`. Null for a team too small to rank. */
      score: number | null;
    };
  }
}
