export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The disk cache from which `Photo` reads. */
export interface ImageCacheAdapter {
  /** Downloads the image unless it is cached. Resolves to false when the download fails. */
  prefetch: (source: ImageSource) => Promise<boolean>;
  /** Also deletes the temporary files of picked photos. */
  clear: () => Promise<void>;
}
