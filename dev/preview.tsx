import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import type { Adapters } from '@/adapters';
import { devicePhotos } from '@/adapters/native/photos';
import { Root } from '@/components/root/Root';
import { i18n } from '@/locales';

import { mountDevPanel } from './devPanel';
import { BrowserDateTimePicker } from './stand-ins/BrowserDateTimePicker';
import { browserSessionStorage, browserSystem, fakeLocation } from './stand-ins/browserDevice';
import { browserDocuments } from './stand-ins/browserDocuments';
import { createBrowserFiles } from './stand-ins/browserFiles';
import { browserImageCache } from './stand-ins/browserImageCache';
import { BrowserPhotoViewer } from './stand-ins/BrowserPhotoViewer';
import { stubCalendar, stubReminders } from './stand-ins/browserSchedule';
import { SchematicMap } from './stand-ins/SchematicMap';

const routes = require.context('../app');

// Browser tests point the preview at their own server through localStorage.
const apiUrl = localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

// The browser selects Han glyph variants and line breaking by this attribute.
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

void createBrowserFiles().then((files) => {
  const adapters: Adapters = {
    apiUrl,
    sessionStorage: browserSessionStorage,
    location: fakeLocation,
    photos: devicePhotos,
    files,
    documents: browserDocuments,
    imageCache: browserImageCache,
    system: browserSystem,
    calendar: stubCalendar,
    reminders: stubReminders,
    MapView: SchematicMap,
    PhotoViewer: BrowserPhotoViewer,
    DateTimePicker: BrowserDateTimePicker,
  };
  registerRootComponent(() => <Root adapters={adapters} routes={routes} />);
  mountDevPanel(apiUrl);
});
