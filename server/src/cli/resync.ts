import { replaceSyncEpoch } from '../database/sync-epoch.js';
import { runDatabaseCommand } from './command.js';

await runDatabaseCommand(async (database) => {
  await replaceSyncEpoch(database);
  console.log('Each phone will download its posts and bookmarks again, and send those that are missing');
});
