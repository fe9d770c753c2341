import sharp from 'sharp';
import type { Member } from './users.js';

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: '#c8452f' } });
}

export function uploadFile(member: Member, content: Buffer) {
  return member.client.post('/media').attach('file', content, 'photo.jpg');
}

/** An uploaded photo that is not attached to anything. */
export async function createPhoto(member: Member) {
  const response = await uploadFile(member, await createImage().jpeg().toBuffer()).expect(201);
  return response.body;
}
