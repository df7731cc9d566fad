import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { Sequelize } from 'sequelize';

const OWNER_ONLY_MODE = 0o700;
const PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = WAL',
  'synchronous = NORMAL',
  'secure_delete = ON',
];

/**
 * Statements share one connection. Sequelize opens another for each transaction, without these
 * pragmas, so concurrent transactions fail with SQLITE_BUSY: write with single statements.
 */
export async function openDatabase(dataDirectory: string): Promise<Sequelize> {
  await mkdir(dataDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  const database = new Sequelize({
    dialect: 'sqlite',
    storage: path.join(dataDirectory, 'dogear.sqlite'),
    logging: false,
  });
  for (const pragma of PRAGMAS) {
    await database.query(`PRAGMA ${pragma}`);
  }
  return database;
}
