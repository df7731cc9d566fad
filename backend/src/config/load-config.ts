import dotenv from 'dotenv';

import { parseConfig } from './config.js';
import type { Config } from './config.js';

/** Reads the process environment, completed by `.env` in the working directory. */
export function loadConfig(): Config {
  dotenv.config({ quiet: true });
  return parseConfig(process.env);
}
