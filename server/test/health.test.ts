import { once } from 'node:events';
import { createServer } from 'node:net';
import supertest from 'supertest';
import { describe, it } from 'vitest';
import { createApp } from '../src/app.js';
import { createDatabase, createPool, withClient } from '../src/database/connection.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe('GET /health', () => {
  it('answers 200 when the database is reachable', async () => {
    await server.visitor.get('/health').expect(200);
  });

  it('answers 503 when the database closes every connection', async ({ onTestFinished }) => {
    const databaseStub = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void databaseStub.close());
    await once(databaseStub, 'listening');
    const pool = createPool(`postgres://127.0.0.1:${databaseStub.address().port}/platepin`, server.logger);

    await supertest(createApp({ ...server.dependencies, database: createDatabase(pool) }))
      .get('/health')
      .expect(503);
  });

  it('recovers after the database ends its connections', async () => {
    await server.visitor.get('/health');

    await withClient(server.databaseUrl, (client) =>
      client.query(`
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`),
    );

    await server.visitor.get('/health').expect(200);
  });
});
