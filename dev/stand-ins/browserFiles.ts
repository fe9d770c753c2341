import * as indexedDb from 'idb-keyval';

import type { FileAdapter } from '@/adapters/files';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files in IndexedDB, so that queued photos outlive a reload. */
export async function createBrowserFiles(): Promise<FileAdapter> {
  const storedFiles = await indexedDb.entries<string, Blob>();
  const uris = new Map(storedFiles.map(([name, blob]) => [name, URL.createObjectURL(blob)]));
  return {
    async store(temporaryUri, name) {
      const blob = await fetchBlob(temporaryUri);
      await indexedDb.set(name, blob);
      uris.set(name, URL.createObjectURL(blob));
    },
    getUri: (name) => uris.get(name) ?? '',
    listNames: async () => [...uris.keys()],
    async remove(name) {
      await indexedDb.del(name);
      uris.delete(name);
    },
    async createFormData({ uri, name, mimeType }) {
      const formData = new FormData();
      formData.append('file', new File([await fetchBlob(uri)], name, { type: mimeType }));
      return formData;
    },
  };
}
