import type { LocalFile } from './files';

export interface PickedDocument extends LocalFile {
  byteCount: number;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface DocumentAdapter {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pick: () => Promise<PickedDocument | null>;
  /** Streams a response to a temporary file and opens the system share sheet for it. */
  shareDownload: (download: Download) => Promise<void>;
  /** Deletes the temporary files of earlier downloads. */
  clearDownloads: () => void;
}
