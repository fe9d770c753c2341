import { generate, PostgresDialect } from 'kysely-codegen';
import { runCommand } from '../src/cli/command.js';
import { readDatabaseUrl } from '../src/config.js';
import {
  createDatabaseIfAbsent,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../src/database/administration.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { writeGeneratedFile } from './generated-file.js';

/** The TypeScript types of jsonb and CHECK-constrained columns, which introspection cannot determine. */
const COLUMN_TYPES = {
  'regions.names': 'LabelMap',
  'regions.country_names': 'LabelMap',
  'tags.kind': "'taste' | 'cuisine' | 'diet' | 'occasion'",
  'tags.labels': 'LabelMap',
  'categories.labels': 'LabelMap',
  'places.source': "'openstreetmap' | 'semas' | 'imported' | 'seed' | 'user'",
  'places.name_translations': 'Generated<Partial<LabelMap>>',
  'places.district': 'LabelMap | null',
  'galleries.titles': 'LabelMap',
  'galleries.descriptions': 'LabelMap',
  'festivals.names': 'LabelMap',
  'festivals.description': 'LabelMap',
};

async function generateTypes(databaseUrl: string): Promise<string> {
  const dialect = new PostgresDialect({ dateParser: 'string' });
  const db = await dialect.introspector.connect({ connectionString: databaseUrl, dialect });
  try {
    return await generate({
      db,
      dialect,
      outFile: null,
      camelCase: true,
      includePattern: 'public.*',
      excludePattern: 'public.migrations',
      customImports: { LabelMap: '../language.js' },
      typeMapping: { int8: 'number' },
      overrides: { columns: COLUMN_TYPES },
    });
  } finally {
    await db.destroy();
  }
}

await runCommand(async () => {
  const databaseUrl = createTemporaryDatabaseUrl(readDatabaseUrl());
  await createDatabaseIfAbsent(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
    await writeGeneratedFile('src/database/schema.ts', await generateTypes(databaseUrl), 'db:types');
  } finally {
    await dropDatabase(databaseUrl);
  }
});
