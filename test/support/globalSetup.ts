import { startServerProcess } from './serverProcess';

export default async function startTestServer() {
  globalThis.stopTestServer = await startServerProcess();
}
