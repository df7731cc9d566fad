import type { ApiModule } from '../../shared/api-module.js';
import { sessionPaths } from './session.openapi.js';

export const sessionModule: ApiModule = { paths: sessionPaths };
