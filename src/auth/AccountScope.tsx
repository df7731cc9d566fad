import { QueryClientProvider } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { ReactNode } from 'react';

import { createApiClient } from '@/api/client';
import type { ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { useServices } from '@/services/DeviceServices';
import type { DeviceServices } from '@/services/DeviceServices';
import { memoizeByAccount } from '@/storage/instanceCache';

import { updateAccount } from './accounts';
import type { Account } from './accounts';
import { readTokens, writeTokens } from './tokens';

/** Each account has its own QueryClient, so a late response cannot reach another's screen. */
export interface AccountScope {
  did: string;
  api: ApiClient;
  queryClient: QueryClient;
}

const AccountScopeContext = createContext<AccountScope | null>(null);
const CurrentAccountContext = createContext<Account | null>(null);

const getScopeCache = memoizeByAccount((): { scope?: AccountScope } => ({}));

function createAccountScope({ backend, secureStorage }: DeviceServices, did: string): AccountScope {
  const cache = getScopeCache(did);
  // Signing out clears the cache. A response that arrives afterwards must store nothing.
  const isSignedOut = (): boolean => getScopeCache(did) !== cache;

  const api = createApiClient({
    backend,
    readTokens: () => readTokens(secureStorage, did),
    onSessionRefreshed: async (session) => {
      if (isSignedOut()) return;
      await writeTokens(secureStorage, did, session);
      updateAccount(did, session.account);
    },
    onSessionRevoked: () => {
      if (!isSignedOut()) updateAccount(did, { isSessionRevoked: true });
    },
  });
  return { did, api, queryClient: createQueryClient() };
}

/** Returns the scope of any signed-in account, active or not. */
export function getAccountScope(services: DeviceServices, did: string): AccountScope {
  const cache = getScopeCache(did);
  cache.scope ??= createAccountScope(services, did);
  return cache.scope;
}

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  const scope = getAccountScope(useServices(), account.did);

  return (
    <AccountScopeContext key={account.did} value={scope}>
      <CurrentAccountContext value={account}>
        <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
      </CurrentAccountContext>
    </AccountScopeContext>
  );
}

export function useAccountScope(): AccountScope {
  const scope = use(AccountScopeContext);
  if (!scope) throw new Error('useAccountScope requires an AccountProvider');
  return scope;
}

export function useCurrentAccount(): Account {
  const account = use(CurrentAccountContext);
  if (!account) throw new Error('useCurrentAccount requires an AccountProvider');
  return account;
}
