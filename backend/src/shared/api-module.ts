import type { Router } from 'express';
import type { Sequelize } from 'sequelize';
import type { ZodType } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';

import type { AppContext } from './context.js';

export type StopFunction = () => void | Promise<void>;

/** What a directory under `modules/` contributes to the server. */
export interface ApiModule {
  paths: ZodOpenApiPathsObject;
  /** OpenAPI components that no path references, such as WebSocket payloads. */
  schemas?: Record<string, ZodType>;
  /** Routes that require an access token. */
  router?: Router;
  publicRouter?: Router;
  initModels?: (database: Sequelize) => void;
  /** Registers poll tasks, socket handlers and event listeners. */
  registerHandlers?: (app: AppContext) => void;
  /** Starts timers and pollers. The returned function runs at shutdown. */
  startJobs?: (app: AppContext) => StopFunction | Promise<StopFunction>;
  /** Deletes every row and file that the module stores for `accountDid`. */
  deleteAccountData?: (accountDid: string, app: AppContext) => Promise<void>;
}
