import type { ApiModule } from '../../shared/api-module.js';

export const savedFeedModule: ApiModule = { paths: {} };
