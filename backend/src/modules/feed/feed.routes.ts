import type { ApiModule } from '../../shared/api-module.js';
import { feedPaths } from './feed.openapi.js';

export const feedModule: ApiModule = { paths: feedPaths };
