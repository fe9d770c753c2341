import type { TestServer } from '../server.js';
import { createPost } from './posts.js';
import { createMember, type Member } from './users.js';

/** A post, and a reader named Mina who can like it and comment on it. */
export async function createPostWithReader(server: TestServer, authorColumns = {}, readerColumns = {}) {
  const author = await createMember(server, authorColumns);
  const reader = await createMember(server, { displayName: 'Mina', ...readerColumns });
  const post = await createPost(server, author);
  const like = () => reader.client.put(`/posts/${post.id}/like`).expect(200);
  const unlike = () => reader.client.delete(`/posts/${post.id}/like`).expect(200);
  const comment = async (body: string) =>
    (await reader.client.post(`/posts/${post.id}/comments`).send({ body }).expect(201)).body;
  return { author, reader, post, like, unlike, comment };
}

export async function listInbox(member: Member, language = 'en') {
  return (await member.client.get('/notifications').set('Accept-Language', language).expect(200)).body.items;
}

export async function listPushes(server: TestServer, member: Member) {
  await server.runJobs();
  return server.pushGateway.sent.filter(({ userId }) => userId === member.id);
}
