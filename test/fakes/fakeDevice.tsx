import { act } from '@testing-library/react-native';
import NodeFormData from 'form-data';
import { Pressable, TextInput } from 'react-native';

import { setApiUrl } from '@/api/client';

import { createHttpClient, positions } from '../support/accounts';
import { FakeMap } from './FakeMap';

/** A valid 1×1 JPEG. */
const JPEG_BYTES = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAABAAEDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABgf/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCXACFPf//Z',
  'base64',
);

/** Nothing listens on this loopback port, so a request fails as it does in airplane mode. */
const UNREACHABLE_API_URL = 'http://127.0.0.1:1';

function FakePhotoViewer({ initialIndex, sources, onClose }) {
  return (
    <Pressable
      testID="photo-viewer"
      aria-label={`${initialIndex + 1} / ${sources.length}`}
      onPress={onClose}
    />
  );
}

/** A test confirms a value by entering an ISO date and time in the input labelled "Picker value". */
function FakeDateTimePicker({ onConfirm }) {
  return <TextInput aria-label="Picker value" onChangeText={(text) => onConfirm(new Date(text))} />;
}

/** In-memory adapters, with the state that a test arranges and inspects. */
export function createFakeDevice({
  session = null,
  position = positions.seoul,
  permission = 'granted',
  isOnline = true,
  /** The meetup whose reminder started the app. */
  launchMeetupId = undefined,
}) {
  const connectivityListeners = new Set();
  const backListeners = new Set();
  const getApiUrl = () => (device.isOnline ? process.env.TEST_API_URL : UNREACHABLE_API_URL);

  /** Keyed by URI. */
  const fileContents = new Map();
  const getUri = (name) => `file:///documents/${name}`;

  const device = {
    session,
    position,
    permission,
    isOnline,
    isMetered: false,
    fileContents,
    /** What the next photo picker returns. */
    pickedPhotos: [{ uri: 'file:///library/photo.heic', byteCount: 1000 }],
    /** What a picker returned after the system had ended the app. */
    pendingPhotos: [],
    /** Paths on the server. */
    cachedImagePaths: new Set(),
    openedUrls: [],
    sharedTexts: [],
    /** `{ name, text }` of what the next file picker returns. */
    pickedDocument: undefined,
    /** `{ fileName, bytes }` of each file handed to the share sheet. */
    sharedFiles: [],
    settingsOpenCount: 0,
    themeMode: undefined,
    calendarEvents: [],
    reminders: [],
    reminderPermission: 'undetermined',
    /** Set while the app listens. Call it with a meetup id to press that reminder. */
    pressReminder: undefined,
    /** Android's back button, which goes to the last listener added. */
    pressBackButton: () => act(async () => [...backListeners].at(-1)()),
    async setOnline(isNowOnline) {
      device.isOnline = isNowOnline;
      setApiUrl(getApiUrl());
      await act(async () => connectivityListeners.forEach((listener) => listener(isNowOnline)));
    },
    adapters: {
      get apiUrl() {
        return getApiUrl();
      },
      sessionStorage: {
        read: async () => device.session,
        write: async (newSession) => void (device.session = newSession),
      },
      location: {
        getPermission: async () => device.permission,
        requestPermission: async () => {
          if (device.permission === 'undetermined') device.permission = 'granted';
        },
        getPosition: async () => device.position,
      },
      photos: {
        pick: async () => device.pickedPhotos,
        takePendingPhotos: async () => device.pendingPhotos.splice(0),
        async resize() {
          const uri = `file:///cache/${crypto.randomUUID()}.jpg`;
          fileContents.set(uri, JPEG_BYTES);
          return uri;
        },
      },
      files: {
        store: async (temporaryUri, name) =>
          void fileContents.set(getUri(name), fileContents.get(temporaryUri)),
        getUri,
        listNames: async () =>
          [...fileContents.keys()]
            .filter((uri) => uri.startsWith(getUri('')))
            .map((uri) => uri.replace(getUri(''), '')),
        remove: async (name) => void fileContents.delete(getUri(name)),
        async createFormData({ uri, name, mimeType }) {
          const formData = new NodeFormData();
          formData.append('file', fileContents.get(uri), { filename: name, contentType: mimeType });
          return formData;
        },
      },
      imageCache: {
        prefetch: async ({ uri }) => Boolean(device.cachedImagePaths.add(new URL(uri).pathname)),
        clear: async () => device.cachedImagePaths.clear(),
      },
      system: {
        openSettings: async () => void device.settingsOpenCount++,
        openUrl: async (url) => void device.openedUrls.push(url),
        shareText: async (text) => void device.sharedTexts.push(text),
        setThemeMode: (themeMode) => void (device.themeMode = themeMode),
        playHaptic: () => {},
        subscribeToConnectivity(listener) {
          connectivityListeners.add(listener);
          listener(device.isOnline);
          return () => connectivityListeners.delete(listener);
        },
        isConnectionMetered: async () => device.isMetered,
        interceptBackButton(listener) {
          backListeners.add(listener);
          return () => backListeners.delete(listener);
        },
      },
      documents: {
        async pick() {
          const { name, text } = device.pickedDocument;
          const uri = `file:///cache/${name}`;
          fileContents.set(uri, Buffer.from(text));
          return { uri, name, mimeType: 'application/octet-stream', byteCount: text.length };
        },
        async shareDownload({ url, headers, fileName }) {
          const { data } = await createHttpClient().get(url, { headers, responseType: 'arraybuffer' });
          device.sharedFiles.push({ fileName, bytes: Buffer.from(data) });
        },
        clearDownloads: () => void device.sharedFiles.splice(0),
      },
      calendar: {
        async openEventEditor(event) {
          device.calendarEvents.push(event);
          return 'closed';
        },
      },
      reminders: {
        getPermission: async () => device.reminderPermission,
        requestPermission: async () => {
          if (device.reminderPermission === 'undetermined') device.reminderPermission = 'granted';
        },
        replaceReminders: async (reminders) => void (device.reminders = reminders),
        subscribeToPress(listener) {
          device.pressReminder = listener;
          if (launchMeetupId) listener(launchMeetupId);
          return () => void (device.pressReminder = undefined);
        },
      },
      MapView: FakeMap,
      PhotoViewer: FakePhotoViewer,
      DateTimePicker: FakeDateTimePicker,
    },
  };
  return device;
}
