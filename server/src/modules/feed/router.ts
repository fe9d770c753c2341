import { z } from 'zod';
import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { listDiscoverFeed } from './discover.js';
import { discoverQuerySchema, feedPageSchema } from './schemas.js';
import { listTimeline, selectFollowingAuthorIds } from './timeline.js';

export const feedRoutes = [
  defineRoute({
    operationId: 'listFollowingFeed',
    summary: 'List what the caller, the people they follow and their crew mates shared, newest first',
    method: 'get',
    path: '/feed/following',
    access: 'member',
    query: chronologicalPageQuerySchema.extend({ type: z.enum(['post', 'snap', 'story']).optional() }),
    response: feedPageSchema,
    handler: ({ viewer, query }, { database }) =>
      listTimeline(
        database,
        viewer.id,
        { authorIds: selectFollowingAuthorIds(viewer.id), type: query.type },
        query,
      ),
  }),
  defineRoute({
    operationId: 'listDiscoverFeed',
    summary: 'List public content by recent popularity, varied by author',
    method: 'get',
    path: '/feed/discover',
    access: 'member',
    query: discoverQuerySchema,
    response: feedPageSchema,
    handler: ({ viewer, query }, dependencies) => listDiscoverFeed(dependencies, viewer.id, query),
  }),
];
