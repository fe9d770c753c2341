import { beforeEach, describe, expect, it } from 'vitest';
import { createPost } from './support/factories/posts.js';
import { collectPagedIds } from './support/pagination.js';
import { createBlock, createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let author: Member;
let reader: Member;
let postId: string;
beforeEach(async () => {
  author = await createMember(server);
  reader = await createMember(server);
  postId = (await createPost(server, author)).id;
});

const getPost = async (member: Member) => (await member.client.get(`/posts/${postId}`)).body;
const sendComment = (member: Member, body = 'Looks great!') =>
  member.client.post(`/posts/${postId}/comments`).send({ body });

describe('likes', () => {
  it('show as isLiked only to the member who liked', async () => {
    await reader.client.put(`/posts/${postId}/like`).expect(200, { isLiked: true, likeCount: 1 });

    expect([(await getPost(reader)).isLiked, (await getPost(author)).isLiked]).toEqual([true, false]);
  });

  it('count each member once under concurrent and repeated requests', async () => {
    const members = await Promise.all(Array.from({ length: 10 }, () => createMember(server)));

    await Promise.all(
      [...members, ...members].map(({ client }) => client.put(`/posts/${postId}/like`).expect(200)),
    );

    expect((await getPost(author)).likeCount).toBe(10);
  });

  it('are removed once by a repeated request', async () => {
    await reader.client.put(`/posts/${postId}/like`);
    await reader.client.delete(`/posts/${postId}/like`);

    await reader.client.delete(`/posts/${postId}/like`).expect(200, { isLiked: false, likeCount: 0 });
  });
});

describe('comments', () => {
  it('are listed oldest first across pages', async () => {
    const ids = [];
    for (let count = 0; count < 5; count++) {
      ids.push((await sendComment(reader).expect(201)).body.id);
      server.clock.advance(1);
    }

    expect(await collectPagedIds(author, `/posts/${postId}/comments`)).toEqual(ids);
  });

  it('are counted on the post', async () => {
    await sendComment(reader);

    expect((await getPost(author)).commentCount).toBe(1);
  });

  it('cannot be blank', async () => {
    await sendComment(reader, ' \n').expect(422);
  });

  it.each([
    ['its author', () => reader],
    ["the post's author", () => author],
  ])('can be deleted by %s', async (_name, getMember) => {
    const { body: comment } = await sendComment(reader);

    await getMember().client.delete(`/comments/${comment.id}`).expect(204);

    expect((await getPost(author)).commentCount).toBe(0);
  });

  it('cannot be deleted by anyone else', async () => {
    const { body: comment } = await sendComment(reader);

    await (await createMember(server)).client.delete(`/comments/${comment.id}`).expect(403);
  });
});

describe.each([
  ['blocked by the viewer', (viewer) => createBlock(server, viewer, reader)],
  ['who blocked the viewer', (viewer) => createBlock(server, reader, viewer)],
  ["blocked by the post's author", () => createBlock(server, author, reader)],
  ["who blocked the post's author", () => createBlock(server, reader, author)],
])('a member %s', (_name, createBlockFor) => {
  let viewer: Member;
  beforeEach(async () => {
    viewer = await createMember(server);
    await sendComment(reader);
    await reader.client.put(`/posts/${postId}/like`);
    await createBlockFor(viewer);
  });

  it('is left out of the comments', async () => {
    expect(await collectPagedIds(viewer, `/posts/${postId}/comments`)).toEqual([]);
  });

  it('is left out of the counts', async () => {
    expect(await getPost(viewer)).toMatchObject({ likeCount: 0, commentCount: 0 });
  });

  it('is left out of the response to a like', async () => {
    await viewer.client.put(`/posts/${postId}/like`).expect(200, { isLiked: true, likeCount: 1 });
  });
});

it('counts a member for everyone who is no party to their block', async () => {
  await sendComment(reader);
  await reader.client.put(`/posts/${postId}/like`);

  await createBlock(server, reader, await createMember(server));

  expect(await getPost(author)).toMatchObject({ likeCount: 1, commentCount: 1 });
});

describe('deleting a post', () => {
  it.each(['likes', 'comments'])('deletes its %s', async (table) => {
    await sendComment(reader);
    await reader.client.put(`/posts/${postId}/like`);

    await author.client.delete(`/posts/${postId}`);

    expect(
      await server.database.selectFrom(table).selectAll().where('targetId', '=', postId).execute(),
    ).toEqual([]);
  });
});
