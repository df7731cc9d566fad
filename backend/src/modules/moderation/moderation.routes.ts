import type { ApiModule } from '../../shared/api-module.js';

export const moderationModule: ApiModule = { paths: {} };
