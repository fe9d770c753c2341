import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentAdapter } from '../documents';
import { pickDocument } from './documentPicker';

// A file outlives its share sheet, because on Android the receiving app reads it after the sheet has closed.
const downloadDirectory = new Directory(Paths.cache, 'downloads');

export const deviceDocuments: DocumentAdapter = {
  pick: pickDocument,
  async shareDownload({ url, headers, fileName, mimeType }) {
    downloadDirectory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(downloadDirectory, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },
  clearDownloads() {
    if (downloadDirectory.exists) downloadDirectory.delete();
  },
};
