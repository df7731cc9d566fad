import type { Request, RequestHandler } from 'express';

import type { AccountContext, AppContext } from './context.js';

const appContexts = new WeakMap<Request, AppContext>();
const accountContexts = new WeakMap<Request, AccountContext>();

export function provideAppContext(app: AppContext): RequestHandler {
  return (request, _response, next) => {
    appContexts.set(request, app);
    next();
  };
}

export function getAppContext(request: Request): AppContext {
  const app = appContexts.get(request);
  if (!app) throw new Error('getAppContext was called before the provideAppContext middleware');
  return app;
}

export function setAccountContext(request: Request, account: AccountContext): void {
  accountContexts.set(request, account);
}

export function getAccountContext(request: Request): AccountContext {
  const account = accountContexts.get(request);
  if (!account) throw new Error('getAccountContext was called from a route of a publicRouter');
  return account;
}
