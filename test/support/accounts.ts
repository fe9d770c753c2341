import { randomUUID } from 'node:crypto';

import { create as createAxios } from 'axios';

export const positions = {
  seoul: { lat: 37.5637, lng: 126.9853 },
  tokyo: { lat: 35.6595, lng: 139.7005 },
  berlin: { lat: 52.52, lng: 13.405 },
};

/** An HTTP client for arranging and inspecting server state, independent of the app's own. */
export function createHttpClient(token?: string) {
  return createAxios({
    baseURL: process.env.TEST_API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Signs in through the dev route. An unknown address gets an account that is not onboarded. */
export async function signInAccount(email = createEmailAddress()) {
  const { token, user } = (await createHttpClient().post('/dev/sessions', { email })).data;
  return { token, user, http: createHttpClient(token) };
}

export async function createMember(profile = {}) {
  const account = await signInAccount();
  const { data: user } = await account.http.patch('/me', {
    displayName: 'Test member',
    tasteTags: ['noodles', 'sushi', 'spicy'],
    homeRegionId: 'KR-11',
    termsAccepted: true,
    ...profile,
  });
  return { ...account, user };
}

export async function readSignInCode(email: string) {
  const { data: message } = await createHttpClient().get('/dev/mail', { params: { to: email } });
  return message.text.match(/\d{6}/)[0];
}

/** The indexed places nearest to `position`. */
export async function listNearbyPlaces(account, position = positions.seoul) {
  return (await account.http.get('/places/nearby', { params: { ...position, radius: 10_000 } })).data.items;
}

export async function createPost(account, places, fields = {}) {
  const { data: post } = await account.http.post('/posts', {
    id: randomUUID(),
    places: places.map(({ id }) => ({ placeId: id })),
    dishes: [],
    rating: 4,
    body: '',
    photoKeys: [],
    tagIds: [],
    visitDate: new Date().toISOString().slice(0, 10),
    visibility: 'public',
    ...fields,
  });
  return post;
}
