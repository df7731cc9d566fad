import { startPoller } from './poller.js';
import type { ApiModule } from '../shared/api-module.js';

export const pollerModule: ApiModule = { paths: {}, startJobs: startPoller };
