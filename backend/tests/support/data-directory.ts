import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { getTestAppContext } from './test-backend.js';

export function getDataPath(...segments) {
  return path.join(getTestAppContext().config.dataDirectory, ...segments);
}

export function listDataDirectory(name) {
  return readdir(getDataPath(name));
}
