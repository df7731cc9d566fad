import type { ApiModule } from '../../shared/api-module.js';

export const publishModule: ApiModule = { paths: {} };
