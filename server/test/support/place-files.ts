import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { importPlaceFiles } from '../../src/modules/place-import/service.js';
import { MYEONGDONG } from './factories/places.js';
import type { TestServer } from './server.js';

/** A restaurant as GeoJSON. */
export function buildFeature(id, tags, { lat, lng } = MYEONGDONG) {
  return {
    type: 'Feature',
    id,
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { amenity: 'restaurant', ...tags },
  };
}

export function formatLines(features) {
  return features.map((feature) => `${JSON.stringify(feature)}\n`).join('');
}

/** The file is removed with the server's media directory. */
export async function writePlaceFile(server: TestServer, extension: string, content: string | Buffer) {
  const path = join(server.config.MEDIA_DIRECTORY, `${randomUUID()}.${extension}`);
  await writeFile(path, content);
  return path;
}

export async function importFile(
  server: TestServer,
  extension: string,
  content: string | Buffer,
  options = {},
) {
  const path = await writePlaceFile(server, extension, content);
  return importPlaceFiles(server.database, [path], { now: server.clock.now(), ...options });
}

export function importFeatures(server: TestServer, features, options = {}) {
  return importFile(server, 'geojsonl', formatLines(features), options);
}

export function listPlaceRows(server: TestServer) {
  return server.database.selectFrom('places').selectAll().orderBy('providerId').execute();
}

export async function deleteAllPlaces(server: TestServer) {
  await sql`DELETE FROM post_places; DELETE FROM posts; DELETE FROM places`.execute(server.database);
}
