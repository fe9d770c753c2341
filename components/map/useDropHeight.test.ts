import { act, renderHook } from '@testing-library/react-native';

import { useDropHeight } from './useDropHeight';

let mockIsMotionReduced = false;
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => mockIsMotionReduced }));

function getHeightAfter(elapsedMs: number) {
  const { result } = renderHook(() => useDropHeight(1));
  act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockIsMotionReduced = false;
});
afterEach(() => jest.useRealTimers());

it('holds the pin above its place while the camera moves', () => {
  expect(getHeightAfter(100)).toBeGreaterThan(0);
});

it('ends with the pin exactly on its place', () => {
  expect(getHeightAfter(1000)).toBe(0);
});

it('leaves the pin on its place with reduced motion', () => {
  mockIsMotionReduced = true;
  expect(getHeightAfter(100)).toBe(0);
});
