/** `npm run dev`: starts the server, then Metro for phones and the browser preview. Ctrl-C stops all three. */
import { existsSync } from 'node:fs';

import concurrently, { type Command, type ConcurrentlyCommandInput } from 'concurrently';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const runningCommands: Command[] = [];

/** When any command ends, all the others are stopped. */
function startCommands(inputs: Exclude<ConcurrentlyCommandInput, string>[]): Command[] {
  // A raw group logs no prefixes or exit notices; its commands stay piped, so that their output can be read.
  const { commands, result } = concurrently(
    inputs.map((input) => ({ ...input, raw: false })),
    { raw: true },
  );
  result.catch(() => (process.exitCode = 1));
  for (const command of commands) {
    runningCommands.push(command);
    command.close.subscribe(() => runningCommands.forEach((other) => other.kill()));
  }
  return commands;
}

function startBundlers(): void {
  console.log(`Browser preview on http://localhost:${PREVIEW_PORT}`);
  console.log(`Metro for development builds on http://localhost:${METRO_PORT}`);
  startCommands([
    { name: 'Metro', command: `npx expo start --dev-client --port ${METRO_PORT}` },
    {
      name: 'Preview',
      command: `npx expo start --web --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env: { BROWSER: 'none' },
    },
  ]);
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

// The bundlers wait for the server, so that their output cannot bury a database error.
const [server] = startCommands([{ name: 'Server', command: 'npm run --silent dev', cwd: 'server' }]);
server?.stdout.subscribe((output) => output.includes('API listening') && startBundlers());
