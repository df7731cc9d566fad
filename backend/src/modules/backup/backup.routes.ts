import type { ApiModule } from '../../shared/api-module.js';

export const backupModule: ApiModule = { paths: {} };
