import { systemClock } from '../clock.js';
import { seedDatabase } from '../seed.js';
import { runDatabaseCommand } from './command.js';

await runDatabaseCommand(async (database) => {
  await seedDatabase(database, systemClock.now());
  console.log('Loaded regions, tags, categories and seed places');
});
