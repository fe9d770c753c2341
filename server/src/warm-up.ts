import { locateRegion } from './modules/regions/locator.js';
import { loadTermSounds } from './modules/search/spelling.js';

/** Builds the in-memory indexes that are otherwise built on first use, which would block other requests for a second. */
export function loadLazyIndexes(): void {
  locateRegion(0, 0);
  loadTermSounds();
}
