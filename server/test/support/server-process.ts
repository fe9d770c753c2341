import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import type { TestServer } from './server.js';

/** Runs the production entry point in its own process, on the test's database and media directory. */
export async function startServerProcess({ databaseUrl, config }: TestServer) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...config,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'hello@platepin.example',
      LLM_BASE_URL: '',
      // So that the test's clean-up removes the partial upload of a killed process.
      TMPDIR: config.MEDIA_DIRECTORY,
    },
  });
  const exitPromise = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server started')) resolve(JSON.parse(line).port);
    });
    void exitPromise.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}.`)));
  });

  return {
    port,
    createClient: ({ token }: { token: string }) =>
      supertest.agent(`http://127.0.0.1:${port}`).auth(token, { type: 'bearer' }),
    async kill() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
