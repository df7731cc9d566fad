import type { ApiModule } from '../../shared/api-module.js';

export const accountDataModule: ApiModule = { paths: {} };
