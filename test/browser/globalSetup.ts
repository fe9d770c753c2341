import { startServerProcess } from '../support/serverProcess';

/** Playwright calls the returned function as the teardown. */
export default function startDemoServer() {
  return startServerProcess(['--demo']);
}
