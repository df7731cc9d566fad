import type { ApiModule } from '../../shared/api-module.js';

export const archiveModule: ApiModule = { paths: {} };
