import { EventEmitter, once } from 'node:events';
import express from 'express';
import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import { MEGABYTE, withUpload } from '../src/http/upload.js';

it("handles an upload while another route's queue is full", async () => {
  const events = new EventEmitter();
  const app = express();
  const addRoute = (path, handler) =>
    app.post(path, async (request, response) => {
      await withUpload(request, response, MEGABYTE, handler);
      response.end();
    });
  addRoute('/imports', () => once(events, 'release'));
  addRoute('/photos', async () => {});
  const uploadFile = async (path) => supertest(app).post(path).attach('file', Buffer.from('a'), 'a');
  const pendingImports = [uploadFile('/imports'), uploadFile('/imports')];
  await vi.waitUntil(() => events.listenerCount('release') === 2, { timeout: 10_000 });

  const response = await uploadFile('/photos');

  expect(response.status).toBe(200);
  events.emit('release');
  await Promise.all(pendingImports);
});
