import type { EventEmitter } from 'node:events';
import type { Server } from 'node:http';

import type { Client, DidString } from '@atproto/lex';
import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';

import type { Config } from '../config/config.js';
import type { ClientOptions, Network } from '../network/network.js';

export interface AppEvents {
  sessionEnded: [session: { did: string; sessionId: string }];
}

/** Process-wide dependencies, built once by an entry point. */
export interface AppContext {
  config: Config;
  logger: Logger;
  database: Sequelize;
  network: Network;
  httpServer: Server;
  events: EventEmitter<AppEvents>;
  /** The `deleteAccountData` function of every module. */
  accountDataDeleters: ((accountDid: string, app: AppContext) => Promise<void>)[];
}

/** One signed-in session. Service functions take it as their first parameter. */
export interface AccountContext {
  app: AppContext;
  did: DidString;
  sessionId: string;
  pdsUrl: string;
  hasChatAccess: boolean;
  /** Calls the account's PDS, proxied to the AppView by default. Refreshes its own tokens. */
  client: Client;
  /** Builds a client like `client` with its own limits, for large uploads and downloads. */
  createClient: (options: ClientOptions) => Client;
}
