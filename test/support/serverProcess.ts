import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the real server in a second process, on a temporary database. */
export async function startServerProcess(serverArguments: string[] = []) {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'test/serve.ts', ...serverArguments], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  const [line] = await Promise.race([
    once(createInterface(serverProcess.stdout), 'line'),
    exitPromise.then(([exitCode]) =>
      Promise.reject(new Error(`The test server exited with code ${exitCode}.`)),
    ),
  ]);
  const { url, databaseUrl } = JSON.parse(line);
  process.env.TEST_API_URL = url;
  process.env.TEST_DATABASE_URL = databaseUrl;
  return async function stopServerProcess() {
    serverProcess.stdin.end();
    await exitPromise;
  };
}
