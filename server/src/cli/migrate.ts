import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { runCommand } from './command.js';

await runCommand(async () => {
  const names = await migrateDatabase(readDatabaseUrl());
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
});
