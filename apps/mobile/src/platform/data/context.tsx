import type { Api } from '@campus/contract';
import type { Account } from '@campus/contract/accounts';
import type { LocalStore } from '@campus/sync';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { Server } from '../network/server';
import type { DataSource } from './source';

export interface SignedIn {
  account: Account;
  server: Server;
  /** Absent before onboarding and while deletion is pending, when the device holds no data. */
  source?: DataSource | undefined;
}

const SignedInContext = createContext<SignedIn | undefined>(undefined);

export function DataProvider({ value, children }: { value: SignedIn; children: ReactNode }): ReactElement {
  return (
    <SignedInContext value={value}>
      {value.source ? (
        <QueryClientProvider client={value.source.queries}>{children}</QueryClientProvider>
      ) : (
        children
      )}
    </SignedInContext>
  );
}

export function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('This screen needs a sign-in: place it under a layout that provides one.');
  return signedIn;
}

export function useDataSource(): DataSource {
  const { source } = useSignedIn();
  if (!source) throw new Error('Only an active member has data on the device.');
  return source;
}

export const useStore = (): LocalStore => useDataSource().store;

export const useApi = (): Api => useSignedIn().server.api;

/** For uploads and downloads. */
export const useServer = (): Server => useSignedIn().server;
