import { type ComponentType, createContext, use } from 'react';

import type { CalendarAdapter } from './calendar';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentAdapter } from './documents';
import type { FileAdapter } from './files';
import type { ImageCacheAdapter } from './imageCache';
import type { LocationAdapter } from './location';
import type { MapComponent } from './map';
import type { PhotoAdapter, PhotoViewerProps } from './photos';
import type { ReminderAdapter } from './reminders';
import type { SessionStorage } from './session';
import type { SystemAdapter } from './system';

/** Everything that differs between a phone, the browser preview and a test. Each entry point supplies one. */
export interface Adapters {
  apiUrl: string;
  sessionStorage: SessionStorage;
  location: LocationAdapter;
  photos: PhotoAdapter;
  files: FileAdapter;
  documents: DocumentAdapter;
  imageCache: ImageCacheAdapter;
  system: SystemAdapter;
  calendar: CalendarAdapter;
  reminders: ReminderAdapter;
  MapView: MapComponent;
  PhotoViewer: ComponentType<PhotoViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider.');
  return adapters;
}
