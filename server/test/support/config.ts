import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The caller removes `MEDIA_DIRECTORY`. */
export async function createTestConfig() {
  return {
    PUBLIC_URL: 'https://platepin.example',
    SIGNING_SECRET: 'test-signing-secret-of-32-characters',
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'platepin-media-')),
    // Lets a test choose its IP address with X-Forwarded-For.
    TRUST_PROXY: 1,
  };
}
