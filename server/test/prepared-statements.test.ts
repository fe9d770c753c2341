import { sql } from 'kysely';
import pg from 'pg';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createApp } from '../src/app.js';
import { createDatabase } from '../src/database/connection.js';
import { findNearbyPage } from '../src/modules/places/nearby.js';
import { createPhoto } from './support/factories/media.js';
import { BERLIN, MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createSnap, createStory } from './support/factories/publications.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

/** A statement is prepared per connection, so a second request must use the connection of the first. */
function createSingleConnectionClient(token: string) {
  const database = createDatabase(new pg.Pool({ connectionString: server.databaseUrl, max: 1 }));
  onTestFinished(() => database.destroy());
  return supertest.agent(createApp({ ...server.dependencies, database })).auth(token, { type: 'bearer' });
}

async function addColumnToEveryTable() {
  const { rows } = await sql<{ name: string }>`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`.execute(server.database);
  for (const { name } of rows) {
    await sql`ALTER TABLE ${sql.table(name)} ADD COLUMN added_column text`.execute(server.database);
  }
}

it('keeps answering while a migration adds columns', async () => {
  const member = await createMember(server);
  const post = await createPost(server, member);
  const { body: link } = await member.client
    .post('/share-links')
    .send({ targetType: 'map', targetId: member.id });
  const paths = [
    `/places/nearby?lat=${MYEONGDONG.lat}&lng=${MYEONGDONG.lng}`,
    `/places/${post.placeIds[0]}`,
    `/posts/${post.id}`,
    `/snaps/${(await createSnap(member)).id}`,
    `/stories/${(await createStory(member)).id}`,
    `/media/${(await createPhoto(member)).key}`,
    `/shared/${link.token}`,
    '/notifications',
    '/notifications/unread-count',
  ];
  const client = createSingleConnectionClient(member.token);
  for (const path of paths) await client.get(path).expect(200);

  await addColumnToEveryTable();

  for (const path of paths) await client.get(path).expect(200);
});

it('prepares one nearby statement, whatever the position, radius and page size', async () => {
  const statementCount = await server.database.connection().execute(async (connection) => {
    for (const [index, centre] of [MYEONGDONG, BERLIN, { lat: 0, lng: 180 }].entries()) {
      const criteria = { centre, radiusM: 1000 + index, limit: 10 + index, newSince: server.clock.now() };
      await findNearbyPage(connection, { ...criteria, filter: 'nearby', cursor: undefined });
    }
    const { rows } = await sql`
      SELECT FROM pg_prepared_statements WHERE statement LIKE '%project_to_mercator%'`.execute(connection);
    return rows.length;
  });

  expect(statementCount).toBe(1);
});
