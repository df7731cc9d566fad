import type { ApiModule } from '../../shared/api-module.js';

export const exploreModule: ApiModule = { paths: {} };
