import { reindexAllPlaces } from '../modules/search/indexer.js';
import { runDatabaseCommand } from './command.js';

await runDatabaseCommand((database) =>
  reindexAllPlaces(database, (placeCount) => console.error(`${placeCount} places indexed`)),
);
