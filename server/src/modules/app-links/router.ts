/** The association files with which iOS and Android open share links and crew invitations in the app. */
import { z } from 'zod';
import { createNotFoundProblem } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';

/** The bundle identifier and the package name in the app's `app.config.ts`. */
const APPLICATION_ID = 'app.platepin';

const documentSchema = z.record(z.string(), z.unknown());

export const appLinkRoutes = [
  defineRoute({
    operationId: 'getAppleAppSiteAssociation',
    summary: 'Get the association file for iOS universal links',
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    access: 'visitor',
    response: documentSchema,
    handler(_input, { config }) {
      if (!config.APPLE_TEAM_ID) throw createNotFoundProblem('association file');
      const appIDs = [`${config.APPLE_TEAM_ID}.${APPLICATION_ID}`];
      return { applinks: { details: [{ appIDs, components: [{ '/': '/s/*' }, { '/': '/invite/*' }] }] } };
    },
  }),
  defineRoute({
    operationId: 'getAndroidAssetLinks',
    summary: 'Get the association file for Android app links',
    method: 'get',
    path: '/.well-known/assetlinks.json',
    access: 'visitor',
    response: z.array(documentSchema),
    handler(_input, { config }) {
      if (!config.ANDROID_CERTIFICATE_FINGERPRINTS) throw createNotFoundProblem('association file');
      return [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APPLICATION_ID,
            sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
          },
        },
      ];
    },
  }),
];
