import type { ApiModule } from '../../shared/api-module.js';

export const threadModule: ApiModule = { paths: {} };
