import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { pageQuerySchema } from '../../web/page.js';
import { feedPageSchema } from '../feed/schemas.js';
import { optionalPositionQuerySchema } from '../places/schemas.js';
import { sendInvitationPage } from './invitation-page.js';
import { listMemberPosts, listMembers } from './members.js';
import { approveMember, endMembership, joinCrew, transferOwnership } from './membership.js';
import { getCrew, listCrews, listOwnCrews } from './queries.js';
import {
  crewInputSchema,
  crewMemberPageSchema,
  crewMemberSchema,
  crewPageSchema,
  crewQuerySchema,
  crewSchema,
  crewUpdateSchema,
  memberParamsSchema,
  memberQuerySchema,
  memberUpdateSchema,
  ownerInputSchema,
} from './schemas.js';
import { createCrew, updateCrew } from './service.js';

export const crewRoutes = [
  defineRoute({
    operationId: 'createCrew',
    summary: 'Create a crew',
    method: 'post',
    path: '/crews',
    access: 'member',
    body: crewInputSchema,
    status: 201,
    response: crewSchema,
    handler: ({ viewer, body }, dependencies) => createCrew(dependencies, viewer.id, body),
  }),
  defineRoute({
    operationId: 'listCrews',
    summary: 'Browse or search crews, best match first',
    method: 'get',
    path: '/crews',
    access: 'member',
    query: crewQuerySchema,
    response: crewPageSchema,
    handler: ({ viewer, query }, { database }) => listCrews(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'listOwnCrews',
    summary: 'List the crews that the caller has joined or asked to join',
    method: 'get',
    path: '/me/crews',
    access: 'member',
    query: chronologicalPageQuerySchema,
    response: crewPageSchema,
    handler: ({ viewer, query }, { database }) => listOwnCrews(database, viewer.id, query),
  }),
  defineRoute({
    operationId: 'getCrew',
    summary: "Get a crew's card",
    method: 'get',
    path: '/crews/:id',
    access: 'member',
    params: idParamsSchema,
    query: optionalPositionQuerySchema,
    response: crewSchema,
    handler: ({ viewer, params, query }, { database }) => getCrew(database, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'getCrewInvitationPage',
    summary: 'Show a web page that opens the crew in the app',
    method: 'get',
    path: '/invite/:id',
    access: 'visitor',
    params: idParamsSchema,
    query: pageQuerySchema,
    contentType: 'text/html',
    handler: ({ params, query, language, response }) =>
      sendInvitationPage(response, params.id, query.lang ?? language),
  }),
  defineRoute({
    operationId: 'updateCrew',
    summary: 'Edit a crew, as its owner',
    method: 'patch',
    path: '/crews/:id',
    access: 'member',
    params: idParamsSchema,
    body: crewUpdateSchema,
    response: crewSchema,
    handler: ({ viewer, params, body }, { database }) => updateCrew(database, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'transferCrewOwnership',
    summary: 'Make another member the owner',
    method: 'put',
    path: '/crews/:id/owner',
    access: 'member',
    params: idParamsSchema,
    body: ownerInputSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      transferOwnership(dependencies, viewer.id, { crewId: params.id, userId: body.userId }),
  }),
  defineRoute({
    operationId: 'listCrewFeed',
    summary: "List the members' posts that the caller may see, newest first",
    method: 'get',
    path: '/crews/:id/feed',
    access: 'member',
    params: idParamsSchema,
    query: chronologicalPageQuerySchema,
    response: feedPageSchema,
    handler: ({ viewer, params, query }, { database }) =>
      listMemberPosts(database, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'listCrewMembers',
    summary: 'List members or pending requests, earliest first',
    method: 'get',
    path: '/crews/:id/members',
    access: 'member',
    params: idParamsSchema,
    query: memberQuerySchema,
    response: crewMemberPageSchema,
    handler: ({ viewer, params, query }, { database }) => listMembers(database, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'joinCrew',
    summary: 'Join a crew, or ask to',
    method: 'post',
    path: '/crews/:id/members',
    access: 'member',
    params: idParamsSchema,
    status: 201,
    response: crewMemberSchema,
    handler: ({ viewer, params }, dependencies) => joinCrew(dependencies, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'approveCrewMember',
    summary: 'Approve a request to join',
    method: 'patch',
    path: '/crews/:id/members/:userId',
    access: 'member',
    params: memberParamsSchema,
    body: memberUpdateSchema,
    response: crewMemberSchema,
    handler: ({ viewer, params }, dependencies) =>
      approveMember(dependencies, viewer.id, { crewId: params.id, userId: params.userId }),
  }),
  defineRoute({
    operationId: 'endCrewMembership',
    summary: 'Leave or withdraw; as the owner, remove a member or decline a request',
    method: 'delete',
    path: '/crews/:id/members/:userId',
    access: 'member',
    params: memberParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      endMembership(dependencies, viewer.id, { crewId: params.id, userId: params.userId }),
  }),
];
