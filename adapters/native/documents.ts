import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentAdapter } from '../documents';
import { pickDocument } from './documentPicker';

export const deviceDocuments: DocumentAdapter = {
  pick: pickDocument,
  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },
};
