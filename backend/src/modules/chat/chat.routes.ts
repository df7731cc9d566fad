import type { ApiModule } from '../../shared/api-module.js';

export const chatModule: ApiModule = { paths: {} };
