import type { ApiModule } from '../../shared/api-module.js';

export const searchModule: ApiModule = { paths: {} };
