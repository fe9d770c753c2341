/** Arranges what the API does not allow, directly in the test server's database. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

async function runServerScript(...scriptArguments: string[]) {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: process.env.TEST_DATABASE_URL },
  });
}

export function grantCuratorRole(email: string) {
  return runServerScript('src/cli/grant-curator.ts', email);
}

export function moveToPastDate(table: 'meetups' | 'outings', id: string, localDate: string) {
  return runServerScript('test/move-start.ts', table, id, localDate);
}
