export interface Entitlement {
  id: 'supporter';
  active: boolean;
  expiresAt?: string;
}

export type StoreResult =
  | { status: 'completed'; entitlement: Entitlement }
  | { status: 'cancelled' | 'failed' | 'unavailable' };

export interface Purchases {
  getEntitlement(): Promise<Entitlement>;
  purchase(id: Entitlement['id']): Promise<StoreResult>;
  /** Completes with an inactive entitlement if there is nothing to restore. */
  restore(): Promise<StoreResult>;
}

/** The app includes no billing library, so the store is unavailable and grants nothing. */
export const purchases: Purchases = {
  getEntitlement: async () => ({ id: 'supporter', active: false }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
