import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:http';

import type { Logger } from 'pino';

import { apiModules } from './api-modules.js';
import { buildExpressApp } from './app.js';
import type { Config } from './config/config.js';
import { openDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrator.js';
import type { Transport } from './network/guarded-fetch.js';
import { createNetwork } from './network/network.js';
import type { StopFunction } from './shared/api-module.js';
import type { AppContext } from './shared/context.js';
import { createLogger } from './shared/logger.js';

/** Long enough for a video upload over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
/** Longer than the 60 s for which common reverse proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_DRAIN_TIMEOUT_MS = 8000;

interface ServerDependencies {
  config: Config;
  transport: Transport;
  logger?: Logger;
}

export interface RunningServer {
  app: AppContext;
  /** Stops the jobs, lets running requests finish, and closes the database. */
  stop: () => Promise<void>;
}

async function drainHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(() => {
    httpServer.closeAllConnections();
  }, REQUEST_DRAIN_TIMEOUT_MS);
  // Otherwise a connection that is busy now stays open for its keep-alive time afterwards.
  httpServer.keepAliveTimeout = 1;
  await once(httpServer.close(), 'close');
  clearTimeout(timer);
}

/** Migrates the database, starts every module's jobs and listens on `config.port`. */
export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { config, transport, logger = createLogger(config.logLevel) } = dependencies;

  const database = await openDatabase(config.dataDirectory);
  await migrateDatabase(database);
  for (const { initModels } of apiModules) initModels?.(database);

  const httpServer = createServer({
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
  const network = createNetwork(config, transport);
  const app: AppContext = {
    config,
    logger,
    database,
    network,
    httpServer,
    events: new EventEmitter(),
    accountDataDeleters: apiModules.flatMap(({ deleteAccountData }) => deleteAccountData ?? []),
  };
  httpServer.on('request', buildExpressApp(app));

  for (const { registerHandlers } of apiModules) registerHandlers?.(app);
  const stopFunctions: StopFunction[] = [];
  for (const { startJobs } of apiModules) {
    if (startJobs) stopFunctions.push(await startJobs(app));
  }

  await once(httpServer.listen(config.port, config.host), 'listening');
  logger.info({ port: config.port }, 'Listening');

  async function stop(): Promise<void> {
    network.cancelWaitingRequests();
    // In parallel, because the HTTP server drains only after a module has closed its WebSockets.
    await Promise.all([
      drainHttpServer(httpServer),
      ...stopFunctions.map(async (stopJobs) => stopJobs()),
    ]);
    await database.close();
  }

  return { app, stop };
}
