import type { SignedIn } from '../data/context';
import { observable, useObservable } from '../observable';

/** Why the member finds themselves signed out, when it was not by "Sign out". */
export type Ending =
  { cause: 'expired'; email: string; unsent: number } | { cause: 'deletionRequested' } | { cause: 'wiped' };

export type StartFailure = 'noServerAddress' | 'databaseBusy' | 'storageFull' | 'storageFailed';

interface ActiveSession extends SignedIn {
  phase: 'signedIn';
  /** False when the data is only in this page's memory. */
  lasting: boolean;
}

export type Session =
  | { phase: 'starting' }
  | { phase: 'failed'; cause: StartFailure }
  | { phase: 'inOtherTab' }
  | { phase: 'signedOut'; ending?: Ending }
  | ActiveSession;

export const session = observable<Session>({ phase: 'starting' });

export const useSession = (): Session => useObservable(session);
