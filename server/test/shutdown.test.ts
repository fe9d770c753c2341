import { EventEmitter, once } from 'node:events';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../src/app.js';
import { createDatabase, createPool } from '../src/database/connection.js';
import { startServer } from '../src/server.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe('stopping the server', () => {
  it('lets a running request finish', async () => {
    const mailEvents = new EventEmitter();
    const mailer = {
      async send() {
        mailEvents.emit('started');
        await once(mailEvents, 'delivered');
      },
    };
    const pool = createPool(server.databaseUrl, server.logger);
    const dependencies = { ...server.dependencies, database: createDatabase(pool), mailer };
    const { port, stop } = await startServer({
      app: createApp(dependencies),
      port: 0,
      host: '127.0.0.1',
      pool,
      dependencies,
    });
    const request = supertest(`http://127.0.0.1:${port}`)
      .post('/auth/request')
      .send({ email: 'diner@example.com' });
    const statusPromise = request.then(({ status }) => status);
    await once(mailEvents, 'started');

    const stopPromise = stop();
    mailEvents.emit('delivered');
    await stopPromise;

    expect(await statusPromise).toBe(204);
  });
});
