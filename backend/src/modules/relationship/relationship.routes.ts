import type { ApiModule } from '../../shared/api-module.js';

export const relationshipModule: ApiModule = { paths: {} };
