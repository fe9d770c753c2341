import { Problem } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';
import { referenceIdSchema, uuidSchema } from '../../http/schemas.js';
import { pageQuerySchema } from '../../web/page.js';
import { openShareLink } from '../share-links/access.js';
import { getSharedRoute } from '../share-links/content.js';
import { sharedContentQuerySchema, tokenParamsSchema } from '../share-links/schemas.js';
import { sendUnavailablePage } from './layout.js';
import { sendMapPage } from './map-page.js';
import { getRouteOverview, renderPreviewImage } from './overview.js';
import { findPinGroups } from './pin-groups.js';
import { sendRoutePage } from './route-page.js';

const NO_INDEX_HEADERS = { 'X-Robots-Tag': 'noindex, nofollow' };

// A browser cannot use a JSON error, so a damaged parameter counts as absent.
const sharePageQuerySchema = pageQuerySchema.extend({
  route: uuidSchema.optional().catch(undefined).meta({ description: 'One of the routes on a shared map.' }),
  region: referenceIdSchema.optional().catch(undefined),
  cursor: sharedContentQuerySchema.shape.cursor.catch(undefined),
});

export const sharePageRoutes = [
  defineRoute({
    operationId: 'getSharePage',
    summary: 'Show a shared map or route as a web page',
    method: 'get',
    path: '/s/:token',
    access: 'visitor',
    params: tokenParamsSchema,
    query: sharePageQuerySchema,
    contentType: 'text/html',
    async handler({ viewer, params, query, language, request, response }, { database, config }) {
      response.set(NO_INDEX_HEADERS);
      try {
        const link = await openShareLink(database, viewer?.id ?? null, params.token);
        // A messenger that builds a preview states no language, and its chat is likely in the owner's.
        const defaultLanguage = request.headers['accept-language'] ? language : link.ownerLanguage;
        const context = { response, config, link, language: query.lang ?? defaultLanguage };
        const routeId = link.routeId ?? query.route;
        if (routeId) sendRoutePage(context, await getSharedRoute(database, link, routeId));
        else await sendMapPage(database, context, query);
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        sendUnavailablePage(response.status(error.options.status), query.lang ?? language);
      }
    },
  }),
  defineRoute({
    operationId: 'getSharePreviewImage',
    summary: "Draw a link's Open Graph image",
    method: 'get',
    path: '/shared/:token/preview.png',
    access: 'visitor',
    params: tokenParamsSchema,
    query: sharePageQuerySchema.pick({ route: true }),
    contentType: 'image/png',
    async handler({ viewer, params, query, response }, { database }) {
      const link = await openShareLink(database, viewer?.id ?? null, params.token);
      const routeId = link.routeId ?? query.route;
      const image = await renderPreviewImage(
        routeId
          ? getRouteOverview(await getSharedRoute(database, link, routeId))
          : { groups: await findPinGroups(database, link), isRoute: false },
      );
      response.set(NO_INDEX_HEADERS).type('png').send(image);
    },
  }),
];
