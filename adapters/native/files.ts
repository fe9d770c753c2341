import { Directory, File, Paths } from 'expo-file-system';

import type { FileAdapter } from '../files';

const directory = new Directory(Paths.document, 'files');

export const deviceFiles: FileAdapter = {
  async store(temporaryUri, name) {
    directory.create({ idempotent: true });
    new File(temporaryUri).copy(new File(directory, name));
  },
  getUri: (name) => new File(directory, name).uri,
  listNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
  async remove(name) {
    const file = new File(directory, name);
    if (file.exists) file.delete();
  },
  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    // React Native streams a `{uri}` part from disk; the DOM typings of FormData do not declare that form.
    formData.append('file', { uri, name, type: mimeType } as unknown as Blob);
    return formData;
  },
};
