import { chronologicalPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listAuthorPosts } from '../posts/queries.js';
import { diaryQuerySchema, postPageSchema } from '../posts/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.js';
import { approveFollower, deleteFollow, followUser, listFollows } from './follows.js';
import { getProfile, searchPeople, suggestPeople } from './profiles.js';
import { getVisibleUser } from './repository.js';
import {
  followSchema,
  personPageSchema,
  personSearchQuerySchema,
  profileSchema,
  userIdParamsSchema,
} from './schemas.js';

const profileRoutes = [
  defineRoute({
    operationId: 'searchPeople',
    summary: 'Find members by name',
    method: 'get',
    path: '/users',
    access: 'member',
    query: personSearchQuerySchema,
    response: personPageSchema,
    handler: ({ viewer, query }, { database }) => searchPeople(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'suggestPeople',
    summary: 'Suggest members to follow, by taste',
    method: 'get',
    path: '/me/follow-suggestions',
    access: 'member',
    response: personPageSchema,
    handler: ({ viewer }, { database }) => suggestPeople(database, viewer.id),
  }),
  defineRoute({
    operationId: 'getProfile',
    summary: "Get a member's profile",
    method: 'get',
    path: '/users/:id',
    access: 'member',
    params: idParamsSchema,
    response: profileSchema,
    handler: ({ viewer, params }, { database }) => getProfile(database, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'listUserPosts',
    summary: "List a member's posts, latest visit first",
    method: 'get',
    path: '/users/:id/posts',
    access: 'member',
    params: idParamsSchema,
    query: diaryQuerySchema,
    response: postPageSchema,
    async handler({ viewer, params, query }, { database }) {
      await getVisibleUser(database, viewer.id, params.id);
      return listAuthorPosts(database, viewer.id, params.id, query);
    },
  }),
];

function defineFollowListRoute(name: 'followers' | 'following', operationId: string): Route {
  return defineRoute({
    operationId,
    summary: `List a member's ${name}, newest first`,
    method: 'get',
    path: `/users/:id/${name}`,
    access: 'member',
    params: idParamsSchema,
    query: chronologicalPageQuerySchema,
    response: personPageSchema,
    handler: ({ viewer, params, query }, { database }) =>
      listFollows(database, viewer.id, { name, ownerId: params.id }, query),
  });
}

const followRoutes = [
  defineFollowListRoute('followers', 'listFollowers'),
  defineFollowListRoute('following', 'listFollowing'),
  defineRoute({
    operationId: 'followUser',
    summary: 'Follow a member, or ask to',
    method: 'put',
    path: '/follows/:userId',
    access: 'member',
    params: userIdParamsSchema,
    response: followSchema,
    handler: ({ viewer, params }, dependencies) => followUser(dependencies, viewer.id, params.userId),
  }),
  defineRoute({
    operationId: 'unfollowUser',
    summary: 'Stop following a member, or withdraw the request',
    method: 'delete',
    path: '/follows/:userId',
    access: 'member',
    params: userIdParamsSchema,
    handler: ({ viewer, params }, { database }) => deleteFollow(database, viewer.id, params.userId),
  }),
  defineRoute({
    operationId: 'listFollowRequests',
    summary: "List the members who wait for the caller's approval",
    method: 'get',
    path: '/me/follow-requests',
    access: 'member',
    query: chronologicalPageQuerySchema,
    response: personPageSchema,
    handler: ({ viewer, query }, { database }) =>
      listFollows(database, viewer.id, { name: 'requests', ownerId: viewer.id }, query),
  }),
  defineRoute({
    operationId: 'approveFollower',
    summary: 'Approve a follow request',
    method: 'put',
    path: '/me/followers/:userId',
    access: 'member',
    params: userIdParamsSchema,
    handler: ({ viewer, params }, dependencies) => approveFollower(dependencies, viewer.id, params.userId),
  }),
  defineRoute({
    operationId: 'removeFollower',
    summary: 'Remove a follower, or decline a request',
    method: 'delete',
    path: '/me/followers/:userId',
    access: 'member',
    params: userIdParamsSchema,
    handler: ({ viewer, params }, { database }) => deleteFollow(database, params.userId, viewer.id),
  }),
];

const blockRoutes = [
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List the members whom the caller has blocked',
    method: 'get',
    path: '/blocks',
    access: 'member',
    query: chronologicalPageQuerySchema,
    response: createPageSchema('BlockedUserPage', userSummarySchema),
    handler: ({ viewer, query }, { database }) => listBlockedUsers(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'blockUser',
    summary: 'Block a member, in both directions',
    method: 'put',
    path: '/blocks/:userId',
    access: 'member',
    params: userIdParamsSchema,
    handler: ({ viewer, params }, dependencies) => blockUser(dependencies, viewer.id, params.userId),
  }),
  defineRoute({
    operationId: 'unblockUser',
    summary: "Lift the caller's block",
    method: 'delete',
    path: '/blocks/:userId',
    access: 'member',
    params: userIdParamsSchema,
    handler: ({ viewer, params }, { database }) => unblockUser(database, viewer.id, params.userId),
  }),
];

export const peopleRoutes = [...profileRoutes, ...followRoutes, ...blockRoutes];
