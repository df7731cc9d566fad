import type { ApiModule } from '../shared/api-module.js';
import { startPoller } from './poller.js';

export const pollerModule: ApiModule = { paths: {}, startJobs: startPoller };
