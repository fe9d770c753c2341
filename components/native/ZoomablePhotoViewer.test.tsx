import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Image as ExpoImage } from 'expo-image';
import { Image } from 'react-native';

import { queryClient } from '@/api/queryClient';

import { ZoomablePhotoViewer } from './ZoomablePhotoViewer';

const headers = { Authorization: 'Bearer token' };
const createSource = (key) => ({ uri: `https://host/media/${key}`, headers });

let cachePaths;

beforeEach(() => {
  cachePaths = new Map();
  jest.spyOn(Image, 'getSizeWithHeaders').mockReset();
  jest.spyOn(ExpoImage, 'getCachePathAsync').mockImplementation(async (uri) => cachePaths.get(uri) ?? null);
  jest
    .spyOn(ExpoImage, 'prefetch')
    .mockReset()
    .mockImplementation(async (uri) => Boolean(cachePaths.set(uri, `/cache/${uri.split('/').at(-1)}`)));
});

/** Resolves once the viewer shows `expectedUri`. */
async function renderViewer(sources, expectedUri) {
  render(
    <QueryClientProvider client={queryClient}>
      <ZoomablePhotoViewer sources={sources} initialIndex={0} onClose={() => {}} />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Image)[0].props.source.uri).toBe(expectedUri));
}

it("hands React Native's image loader a file from expo-image's cache, never the URL", async () => {
  await renderViewer([createSource(1)], 'file:///cache/1');

  expect(new Set(Image.getSizeWithHeaders.mock.calls.map(([uri]) => uri))).toEqual(
    new Set(['file:///cache/1']),
  );
});

it('downloads the shown photo and the next one, with the authorization header', async () => {
  await renderViewer([1, 2, 3].map(createSource), 'file:///cache/1');

  expect(ExpoImage.prefetch.mock.calls).toEqual(
    [1, 2].map((key) => [createSource(key).uri, { cachePolicy: 'disk', headers }]),
  );
});

it('shows a cached photo without a download', async () => {
  cachePaths.set(createSource(1).uri, '/cache/1');

  await renderViewer([createSource(1)], 'file:///cache/1');

  expect(ExpoImage.prefetch).not.toHaveBeenCalled();
});

it('shows the local file of a queued photo without a download', async () => {
  await renderViewer([{ uri: 'file:///documents/1.jpg' }], 'file:///documents/1.jpg');

  expect(ExpoImage.prefetch).not.toHaveBeenCalled();
});
