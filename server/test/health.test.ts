import { describe, expect, it } from 'vitest';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe('GET /health', () => {
  it('answers 200 when the database is reachable', async () => {
    const response = await server.visitor.get('/health');

    expect(response.status).toBe(200);
  });
});
