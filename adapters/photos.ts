import type { ImageSource } from './imageCache';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  byteCount: number;
}

export interface PhotoAdapter {
  /** Resolves to an empty array when the user cancels. */
  pick: (source: PhotoSource, limit: number) => Promise<PickedPhoto[] | 'denied'>;
  /** Resolves, once, to what a picker returned after Android had ended the app. */
  takePendingPhotos: () => Promise<PickedPhoto[]>;
  /** Writes a temporary JPEG of at most 2048 px on the long edge and resolves to its URI. */
  resize: (uri: string) => Promise<string>;
}

export interface PhotoViewerProps {
  sources: ImageSource[];
  initialIndex: number;
  onClose: () => void;
}
