import { render, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { ZoomablePhotoViewer } from './ZoomablePhotoViewer';

jest.mock('react-native/Libraries/Image/Image', () =>
  jest.requireActual('react-native/Libraries/Image/Image'),
);

// With React Native's `reduceDefaultPropsInImage` flag on, Android drops the headers of an object source.
it('hands the authorization header to the native image view', () => {
  const headers = { Authorization: 'Bearer token' };
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => {});

  render(
    <ZoomablePhotoViewer
      sources={[{ uri: 'https://host/media/1', headers }]}
      initialIndex={0}
      onClose={() => {}}
    />,
  );

  const { props } = screen.UNSAFE_getByType('RCTImageView');
  expect(Platform.OS === 'android' ? props.headers : props.source[0].headers).toEqual(headers);
});
