import {
  consents,
  giveConsent,
  OWN_ROW_ID,
  preferences,
  profile,
  withdrawConsent,
  type Account,
} from '@campus/contract/accounts';
import { CAMPUS_SETTINGS_ID, campusSettings, type CampusSettings } from '@campus/contract/campus';
import {
  consentVersions,
  defaultPreferences,
  type ConsentKind,
  type Preferences,
  type Profile,
} from '@campus/domain/accounts';
import { dayInZone, type Instant, type IsoDate } from '@campus/domain/time';
import { useApi, useClock, useRow, useSignedIn, useSync } from '@/platform/data';

// The member layout shows its screens only once these rows have loaded, so the hooks have them at first render.

export const useAccount = (): Account => useSignedIn().account;

export const useProfile = (): Profile | undefined => useRow(profile, OWN_ROW_ID).data;

export const usePreferences = (): Preferences => useRow(preferences, OWN_ROW_ID).data ?? defaultPreferences;

export const useCampus = (): CampusSettings | undefined => useRow(campusSettings, CAMPUS_SETTINGS_ID).data;

export interface Consent {
  /** Given in its current wording, and not withdrawn. */
  given: boolean;
  /** False until the member has answered for the current wording. */
  answered: boolean;
  givenAt: Instant | undefined;
  withdrawnAt: Instant | undefined;
  isLoading: boolean;
  /** Both need the server, and throw its refusal. */
  give: () => Promise<void>;
  withdraw: () => Promise<void>;
}

export function useConsent(kind: ConsentKind): Consent {
  const api = useApi();
  const { syncNow } = useSync();
  const { data, isLoading } = useRow(consents, kind);
  const version = consentVersions[kind];
  const answered = data !== undefined && data.version >= version;
  return {
    given: answered && data.withdrawnAt === undefined,
    answered,
    givenAt: data?.givenAt,
    withdrawnAt: data?.withdrawnAt,
    isLoading,
    async give() {
      await api(giveConsent, { params: { kind }, body: { version } });
      await syncNow();
    },
    async withdraw() {
      await api(withdrawConsent, { params: { kind } });
      await syncNow();
    },
  };
}

/** Missions, points and daily limits count days in the campus's zone, wherever the member is. */
export function useCampusDay(): IsoDate {
  const zone = useCampus()?.timeZone ?? 'UTC';
  return useClock((now) => dayInZone(now, zone));
}
