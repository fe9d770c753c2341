import { router } from 'expo-router';

/** A screen opened by a deep link has no history, so it falls back to the map. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
