import type { DocumentAdapter } from '@/adapters/documents';
import { pickDocument } from '@/adapters/native/documentPicker';

/** Saves the download, in place of the phone's share sheet. */
export const browserDocuments: DocumentAdapter = {
  pick: pickDocument,
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}.`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  clearDownloads: () => undefined,
};
