import type { ApiModule } from '../../shared/api-module.js';

export const pushModule: ApiModule = { paths: {} };
