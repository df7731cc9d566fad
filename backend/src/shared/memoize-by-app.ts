import type { AppContext } from './context.js';

/** Returns a getter that calls `create` once per running server, at first use. */
export function memoizeByApp<State>(
  create: (app: AppContext) => State,
): (app: AppContext) => State {
  const statesByApp = new WeakMap<AppContext, State>();

  return (app) => {
    const state = statesByApp.get(app) ?? create(app);
    statesByApp.set(app, state);
    return state;
  };
}
