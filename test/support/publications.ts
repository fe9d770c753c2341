import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import NodeFormData from 'form-data';

export async function createSnap(account, fields = {}) {
  const formData = new NodeFormData();
  formData.append('file', createReadStream('assets/images/icon.png'));
  const { data: photo } = await account.http.post('/media', formData);
  return (await account.http.post('/snaps', { id: randomUUID(), photoKey: photo.key, ...fields })).data;
}

export async function createStory(account, fields = {}) {
  const story = { id: randomUUID(), title: 'Market day', body: 'A long lunch', ...fields };
  return (await account.http.post('/stories', story)).data;
}
