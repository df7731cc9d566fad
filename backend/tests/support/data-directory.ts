import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { getTestAppContext } from './test-backend.js';

export function listDataDirectory(name) {
  return readdir(path.join(getTestAppContext().config.dataDirectory, name));
}
