import type { ApiModule } from '../../shared/api-module.js';

export const notificationModule: ApiModule = { paths: {} };
