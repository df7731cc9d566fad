import type { ApiModule } from '../../shared/api-module.js';

export const linkModule: ApiModule = { paths: {} };
