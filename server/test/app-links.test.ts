import { describe, expect, it, onTestFinished } from 'vitest';
import { environmentSchema, parseEnvironment } from '../src/config.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const FINGERPRINT = Array(32).fill('A1').join(':');
const schema = environmentSchema.pick({ APPLE_TEAM_ID: true, ANDROID_CERTIFICATE_FINGERPRINTS: true });

function configureServer(variables: NodeJS.ProcessEnv) {
  Object.assign(server.config, parseEnvironment(schema, variables));
  onTestFinished(() => Object.keys(variables).forEach((name) => delete server.config[name]));
}

describe('association files', () => {
  it.each(['apple-app-site-association', 'assetlinks.json'])(
    'has no %s until it is configured',
    async (name) => {
      await server.visitor.get(`/.well-known/${name}`).expect(404);
    },
  );

  it('gives share links and invitations to the iOS app', async () => {
    configureServer({ APPLE_TEAM_ID: 'ABCDE12345' });

    const { body } = await server.visitor.get('/.well-known/apple-app-site-association').expect(200);

    expect(body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.platepin'], components: [{ '/': '/s/*' }, { '/': '/invite/*' }] },
    ]);
  });

  it('lists each Android certificate in upper case', async () => {
    configureServer({ ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}` });

    const { body } = await server.visitor.get('/.well-known/assetlinks.json').expect(200);

    expect(body[0].target).toMatchObject({
      package_name: 'app.platepin',
      sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
    });
  });

  it('refuses a malformed fingerprint at start-up', () => {
    expect(() => parseEnvironment(schema, { ANDROID_CERTIFICATE_FINGERPRINTS: 'A1:B2' })).toThrow(
      'ANDROID_CERTIFICATE_FINGERPRINTS must be',
    );
  });
});
