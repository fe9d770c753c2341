/** The disk cache from which `Photo` reads. */
export interface ImageCacheAdapter {
  /** Downloads the image unless it is cached. Resolves to false when the download fails. */
  prefetch: (source: { uri: string; headers?: Record<string, string> }) => Promise<boolean>;
  clear: () => Promise<void>;
}
