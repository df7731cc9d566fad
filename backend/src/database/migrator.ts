import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { QueryInterface, Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { z } from 'zod';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

const migrationSchema = z.object({ up: z.function({ input: [z.custom<QueryInterface>()] }) });

async function applyMigration(database: Sequelize, fileName: string): Promise<void> {
  const fileUrl = pathToFileURL(path.join(MIGRATIONS_DIRECTORY, fileName));
  const migration = migrationSchema.parse(await import(fileUrl.href));

  await migration.up(database.getQueryInterface());
}

/** Applies the pending files of `migrations/` in name order. Returns their names. */
export async function migrateDatabase(database: Sequelize): Promise<string[]> {
  const umzug = new Umzug({
    migrations: {
      glob: ['*.{ts,js}', { cwd: MIGRATIONS_DIRECTORY }],
      // The stored name has no extension, so that sources and the build share one history.
      resolve: ({ name }) => ({
        name: path.parse(name).name,
        up: () => applyMigration(database, name),
      }),
    },
    storage: new SequelizeStorage({ sequelize: database }),
    logger: undefined,
  });

  // Plain statements keep the transaction on the shared connection, so that it covers both a
  // migration and the record that it has been applied.
  await database.query('BEGIN');
  try {
    const migrations = await umzug.up();
    await database.query('COMMIT');
    return migrations.map(({ name }) => name);
  } catch (error) {
    await database.query('ROLLBACK');
    throw error;
  }
}
