import type { ApiModule } from '../../shared/api-module.js';

export const catchUpModule: ApiModule = { paths: {} };
