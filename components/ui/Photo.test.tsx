import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { useEffect as mockUseEffect } from 'react';

import { Photo } from './Photo';

/** Called with the props of each mounted image. */
const mockLoadImage = jest.fn();

jest.mock('expo-image', () => ({
  Image: (props) => void mockUseEffect(() => void mockLoadImage(props), []),
}));

function reconnect() {
  act(() => onlineManager.setOnline(false));
  act(() => onlineManager.setOnline(true));
}

beforeEach(() => mockLoadImage.mockClear());

it('loads a failed photo again on reconnect', () => {
  render(<Photo url="/media/1" />);
  act(() => mockLoadImage.mock.lastCall[0].onError());

  reconnect();

  expect(mockLoadImage).toHaveBeenCalledTimes(2);
});

it('keeps a loaded photo on reconnect', () => {
  render(<Photo url="/media/1" />);

  reconnect();

  expect(mockLoadImage).toHaveBeenCalledTimes(1);
});
