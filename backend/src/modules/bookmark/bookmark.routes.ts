import type { ApiModule } from '../../shared/api-module.js';

export const bookmarkModule: ApiModule = { paths: {} };
