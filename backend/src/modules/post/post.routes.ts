import type { ApiModule } from '../../shared/api-module.js';

export const postModule: ApiModule = { paths: {} };
