import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { WritableStream } from 'node:stream/web';
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { getMediaPath } from '../media/storage.js';
import { type Dataset, listDatasets, PHOTO_DATASET } from './datasets.js';

const PAGE_SIZE = 500;

/** Reads by keyset, so that a slow download holds neither a connection nor more than one page. */
async function* readRows<Row>(database: Database, userId: string, dataset: Dataset) {
  const { table, userColumn, keyColumns = ['id'], columns } = dataset;
  const key = sql.join(keyColumns.map((column) => sql.ref(`item.${column}`)));
  let lastKey: unknown[] | undefined;
  let hasNextPage: boolean;
  do {
    const { rows } = await sql<{ pageKey: unknown[] } & Row>`
      SELECT json_build_array(${key}) AS page_key, ${columns} FROM ${sql.table(table)} AS item
      WHERE ${sql.ref(userColumn)} = ${userId} AND ${lastKey ? sql`(${key}) > (${sql.join(lastKey)})` : sql`true`}
      ORDER BY ${key} LIMIT ${PAGE_SIZE}`.execute(database);
    for (const { pageKey, ...row } of rows) {
      lastKey = pageKey;
      yield row;
    }
    hasNextPage = rows.length === PAGE_SIZE;
  } while (hasNextPage);
}

async function* encodeJsonArray(rows: AsyncIterable<unknown>) {
  let separator = '';
  yield Buffer.from('[');
  for await (const row of rows) {
    yield Buffer.from(`${separator}\n${JSON.stringify(row, null, 2)}`);
    separator = ',';
  }
  yield Buffer.from('\n]\n');
}

function createReadableStream(chunks: AsyncIterator<Uint8Array, void>): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await chunks.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
  });
}

/** Undefined when the photo was deleted after its row was read. */
function readPhoto(mediaDirectory: string, key: string): Promise<Buffer | undefined> {
  return readFile(join(mediaDirectory, getMediaPath(key, 'full'))).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });
}

/** Writes the user's data to `output` as a ZIP file, no faster than `output` accepts it. */
export async function writeArchive(
  { database, config, clock }: Dependencies,
  userId: string,
  output: WritableStream<Uint8Array>,
): Promise<void> {
  const archive = new ZipWriter(output, { useWebWorkers: false, lastModDate: clock.now() });
  for (const dataset of listDatasets(userId)) {
    const content = createReadableStream(encodeJsonArray(readRows(database, userId, dataset)));
    // An entry of unknown size would otherwise use Zip64, which some extractors cannot read.
    await archive.add(`${dataset.name}.json`, content, { zip64: false });
  }
  for await (const { key } of readRows<{ key: string }>(database, userId, PHOTO_DATASET)) {
    const photo = await readPhoto(config.MEDIA_DIRECTORY, key);
    if (photo) await archive.add(`photos/${key}.jpg`, new Uint8ArrayReader(photo), { level: 0 });
  }
  await archive.close();
}
