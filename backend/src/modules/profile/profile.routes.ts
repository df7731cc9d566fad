import type { ApiModule } from '../../shared/api-module.js';

export const profileModule: ApiModule = { paths: {} };
