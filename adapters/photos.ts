export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  byteCount: number;
}

export interface PhotoAdapter {
  /** Resolves to an empty array when the user cancels. */
  pick: (source: PhotoSource, limit: number) => Promise<PickedPhoto[] | 'denied'>;
  /** Writes a temporary JPEG of at most 2048 px on the long edge and resolves to its URI. */
  resize: (uri: string) => Promise<string>;
}

export interface PhotoViewerProps {
  sources: { uri: string; headers?: Record<string, string> }[];
  initialIndex: number;
  onClose: () => void;
}
