import type { ApiModule } from '../../shared/api-module.js';

export const linkCardModule: ApiModule = { paths: {} };
