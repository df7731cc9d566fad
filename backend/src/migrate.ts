import { loadConfig } from './config/load-config.js';
import { openDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrator.js';
import { createLogger } from './shared/logger.js';

const config = loadConfig();
const database = await openDatabase(config.dataDirectory);
const appliedMigrations = await migrateDatabase(database);
await database.close();

createLogger(config.logLevel).info({ appliedMigrations }, 'Database is up to date');
