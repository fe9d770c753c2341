import { readFileSync } from 'node:fs';
import express from 'express';
import { expect, it, vi } from 'vitest';
import { createDatabase, createPool } from '../src/database/connection.js';
import { locateRegion } from '../src/modules/regions/locator.js';
import { startServer } from '../src/server.js';
import { setUpTestServer } from './support/server.js';

vi.mock('node:fs', { spy: true });

const server = setUpTestServer();

it('builds the region index, which blocks the event loop, before the first request', async () => {
  const pool = createPool(server.databaseUrl, server.logger);
  const dependencies = { ...server.dependencies, database: createDatabase(pool) };
  const { stop } = await startServer({ app: express(), port: 0, host: '127.0.0.1', pool, dependencies });
  await stop();
  vi.mocked(readFileSync).mockClear();

  locateRegion(37.57, 126.98);

  expect(readFileSync).not.toHaveBeenCalled();
});
