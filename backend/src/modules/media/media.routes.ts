import type { ApiModule } from '../../shared/api-module.js';

export const mediaModule: ApiModule = { paths: {} };
