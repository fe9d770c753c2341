export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Stored files are addressed by name, because the iOS container path changes with each app update. */
export interface FileAdapter {
  /** Copies a temporary file to storage that the system never clears. */
  store: (temporaryUri: string, name: string) => Promise<void>;
  getUri: (name: string) => string;
  listNames: () => Promise<string[]>;
  remove: (name: string) => Promise<void>;
  /** Builds a multipart body whose `file` part is the given file. */
  createFormData: (file: LocalFile) => Promise<FormData>;
}
