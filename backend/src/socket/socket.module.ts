import type { ApiModule } from '../shared/api-module.js';

export const socketModule: ApiModule = { paths: {} };
