import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { optionalPositionQuerySchema } from '../places/schemas.js';
import { getMeetup } from './detail.js';
import { listNearbyMeetups, listOwnMeetups } from './lists.js';
import { requestToJoin, updateMember } from './membership.js';
import {
  meetupDetailSchema,
  meetupInputSchema,
  meetupMemberSchema,
  meetupPageSchema,
  memberParamsSchema,
  memberUpdateSchema,
  nearbyMeetupQuerySchema,
  ownMeetupQuerySchema,
} from './schemas.js';
import { cancelMeetup, createMeetup } from './service.js';

export const meetupRoutes = [
  defineRoute({
    operationId: 'createMeetup',
    summary: 'Host a meetup',
    method: 'post',
    path: '/meetups',
    access: 'member',
    body: meetupInputSchema,
    status: 201,
    response: meetupDetailSchema,
    handler: ({ viewer, body }, dependencies) => createMeetup(dependencies, viewer.id, body),
  }),
  defineRoute({
    operationId: 'listNearbyMeetups',
    summary: 'List open meetups within 20 km of a position or the home region, best match first',
    method: 'get',
    path: '/meetups',
    access: 'member',
    query: nearbyMeetupQuerySchema,
    response: meetupPageSchema,
    handler: ({ viewer, query }, dependencies) => listNearbyMeetups(dependencies, viewer.id, query),
  }),
  defineRoute({
    operationId: 'listOwnMeetups',
    summary: 'List the meetups that the caller hosts, has joined or has asked to join',
    method: 'get',
    path: '/me/meetups',
    access: 'member',
    query: ownMeetupQuerySchema,
    response: meetupPageSchema,
    handler: ({ viewer, query }, dependencies) => listOwnMeetups(dependencies, viewer.id, query),
  }),
  defineRoute({
    operationId: 'getMeetup',
    summary: 'Get a meetup',
    method: 'get',
    path: '/meetups/:id',
    access: 'member',
    params: idParamsSchema,
    query: optionalPositionQuerySchema,
    response: meetupDetailSchema,
    handler: ({ viewer, params, query }, dependencies) =>
      getMeetup(dependencies, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'cancelMeetup',
    summary: "Cancel the caller's meetup and notify its members",
    method: 'post',
    path: '/meetups/:id/cancel',
    access: 'member',
    params: idParamsSchema,
    response: meetupDetailSchema,
    handler: ({ viewer, params }, dependencies) => cancelMeetup(dependencies, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'requestToJoinMeetup',
    summary: 'Ask to join a meetup',
    method: 'post',
    path: '/meetups/:id/members',
    access: 'member',
    params: idParamsSchema,
    status: 201,
    response: meetupMemberSchema,
    handler: ({ viewer, params }, dependencies) => requestToJoin(dependencies, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'updateMeetupMember',
    summary: 'Accept, decline or remove a member, or withdraw or leave',
    method: 'patch',
    path: '/meetups/:id/members/:userId',
    access: 'member',
    params: memberParamsSchema,
    body: memberUpdateSchema,
    response: meetupMemberSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      updateMember(dependencies, viewer.id, { meetupId: params.id, userId: params.userId, ...body }),
  }),
];
