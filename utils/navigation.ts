import { router } from 'expo-router';

export const stackScreenOptions = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back, which would capture a pan on a map and a swipe between snaps.
  fullScreenGestureEnabled: false,
};

/** A screen opened by a deep link has no history, so it falls back to the map. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
