import { beforeAll, describe, expect, it } from 'vitest';
import {
  createTemporaryDatabaseUrl,
  dropDatabase,
  withMaintenanceClient,
} from '../src/database/administration.js';
import { createDatabase, createPool } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { searchPlaces } from '../src/modules/search/service.js';
import { seedReferenceData } from '../src/seed.js';
import { MYEONGDONG } from './support/factories/places.js';
import { buildFeature, importFeatures } from './support/place-files.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
const NAMES_BY_QUERY = [
  ['김밥', '충무김밥집'],
  ['충무', '충무김밥집'],
  ['ﾗｰﾒﾝ', 'ラーメン篝'],
  ['回転', '回転寿司まる'],
  ['BUN DAU', 'Bún đậu'],
];
let dependencies;

beforeAll(async () => {
  const databaseUrl = createTemporaryDatabaseUrl(server.databaseUrl);
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await withMaintenanceClient(databaseUrl, (client) =>
    client.query(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`),
  );
  await migrateDatabase(databaseUrl);
  const database = createDatabase(createPool(databaseUrl, server.logger));
  dependencies = { ...server.dependencies, database };
  await seedReferenceData(database);
  await importFeatures(
    { ...server, database },
    NAMES_BY_QUERY.map(([, name]) => buildFeature(name, { name })),
  );
  return () => database.destroy().then(() => dropDatabase(databaseUrl));
});

describe('a database with the locale C', () => {
  it.each(NAMES_BY_QUERY)('finds %s in %s', async (q, name) => {
    const { items } = await searchPlaces(dependencies, { q, ...MYEONGDONG, limit: 20 });
    expect(items.map((place) => place.nameOriginal)).toEqual([name]);
  });
});
