import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { Adapters } from '@/adapters';
import { getApiUrl } from '@/adapters/native/apiUrl';
import { deviceCalendar } from '@/adapters/native/calendar';
import { deviceDocuments } from '@/adapters/native/documents';
import { deviceFiles } from '@/adapters/native/files';
import { deviceImageCache } from '@/adapters/native/imageCache';
import { GoogleMap } from '@/adapters/native/GoogleMap';
import { deviceLocation } from '@/adapters/native/location';
import { devicePhotos } from '@/adapters/native/photos';
import { deviceReminders } from '@/adapters/native/reminders';
import { secureSessionStorage } from '@/adapters/native/sessionStorage';
import { deviceSystem } from '@/adapters/native/system';
import { SystemDateTimePicker } from '@/components/native/SystemDateTimePicker';
import { ZoomablePhotoViewer } from '@/components/native/ZoomablePhotoViewer';
import { Root } from '@/components/root/Root';

const adapters: Adapters = {
  apiUrl: getApiUrl(),
  sessionStorage: secureSessionStorage,
  location: deviceLocation,
  photos: devicePhotos,
  files: deviceFiles,
  documents: deviceDocuments,
  imageCache: deviceImageCache,
  system: deviceSystem,
  calendar: deviceCalendar,
  reminders: deviceReminders,
  MapView: GoogleMap,
  PhotoViewer: ZoomablePhotoViewer,
  DateTimePicker: SystemDateTimePicker,
};

const routes = require.context('./app');

registerRootComponent(() => createElement(Root, { adapters, routes }));
