import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type pg from 'pg';
import { readDatabaseUrl } from '../../src/config.js';
import {
  createDatabaseIfAbsent,
  createTemporaryDatabaseUrl,
  dropDatabase,
  replaceDatabaseName,
  withMaintenanceClient,
} from '../../src/database/administration.js';
import { createDatabase, createPool } from '../../src/database/connection.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';
import { seedReferenceData } from '../../src/seed.js';

const DATA_DIRECTORY = fileURLToPath(new URL('../../data', import.meta.url));
const SEED_MODULE = fileURLToPath(new URL('../../src/seed.ts', import.meta.url));
const TEMPLATE_PREFIX = 'platepin_template_';
const RETAINED_TEMPLATE_COUNT = 4;

/** The name depends on the template's inputs, so runs of different revisions can share a server. */
function getTemplateName() {
  const paths = [MIGRATIONS_DIRECTORY, DATA_DIRECTORY]
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const path of [SEED_MODULE, ...paths.sort()]) hash.update(readFileSync(path));
  return TEMPLATE_PREFIX + hash.digest('hex').slice(0, 16);
}

async function buildTemplate(client: pg.Client, serverUrl: string, templateName: string) {
  // Built under another name, so that an interrupted build is never taken for a template.
  const buildUrl = replaceDatabaseName(serverUrl, 'platepin_incomplete_template');
  await dropDatabase(buildUrl);
  await createDatabaseIfAbsent(buildUrl);
  await migrateDatabase(buildUrl);
  const database = createDatabase(createPool(buildUrl, createLogger('silent')));
  await seedReferenceData(database).finally(() => database.destroy());
  await client.query(`ALTER DATABASE platepin_incomplete_template RENAME TO ${templateName}`);

  const { rows } = await client.query(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1) ORDER BY oid DESC OFFSET $2',
    [TEMPLATE_PREFIX, RETAINED_TEMPLATE_COUNT],
  );
  for (const { datname } of rows) await client.query(`DROP DATABASE ${datname}`);
}

/** Creates a migrated database with regions, tags and categories, and returns its address. */
export async function createTestDatabase() {
  const serverUrl = readDatabaseUrl();
  const databaseUrl = createTemporaryDatabaseUrl(serverUrl);
  const templateName = getTemplateName();
  await withMaintenanceClient(serverUrl, async (client) => {
    // Released when the connection closes.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [templateName]);
    if (!rowCount) await buildTemplate(client, serverUrl, templateName);
    await client.query(`CREATE DATABASE ${new URL(databaseUrl).pathname.slice(1)} TEMPLATE ${templateName}`);
  });
  return databaseUrl;
}
