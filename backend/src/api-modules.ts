import { feedModule } from './modules/feed/feed.routes.js';
import { healthModule } from './modules/health/health.routes.js';
import { positionModule } from './modules/position/position.routes.js';
import { sessionModule } from './modules/session/session.routes.js';
import type { ApiModule } from './shared/api-module.js';

export const apiModules: ApiModule[] = [healthModule, sessionModule, feedModule, positionModule];
