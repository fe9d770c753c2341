import { getNotificationHref } from './notificationHref';

const meal = { placeId: 'place', visitDate: '2027-01-10' };

it.each([
  ['like', 'snap', '/snap/1'],
  ['comment', 'story', '/story/1?section=comments'],
  ['follow', 'user', '/user/1'],
  ['follow_request', 'user', '/follow-requests'],
  ['meetup_accepted', 'meetup', '/meetup/1'],
  ['meetup_post_prompt', 'meetup', { pathname: '/post/new', params: meal }],
  ['outing_changed', 'outing', '/outing/1'],
  ['content_hidden', 'message', undefined],
  ['content_removed', 'post', undefined],
])('opens a %s entry about a %s at %p', (kind, type, expected) => {
  expect(getNotificationHref({ kind, subject: { type, id: '1' }, meal })).toEqual(expected);
});
