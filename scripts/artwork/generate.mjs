// Renders the illustrations, map markers and app icons in assets/. Run it with `npm run artwork`.
import { fileURLToPath, URL } from 'node:url';

import { writeAppIcons } from './appIcons.mjs';
import { writeIllustrations } from './illustrations.mjs';
import { writeMarkers } from './markers.mjs';

function getAssetDirectory(name) {
  return fileURLToPath(new URL(`../../assets/${name}`, import.meta.url));
}

await writeIllustrations(getAssetDirectory('art'));
await writeAppIcons(getAssetDirectory('images'));
await writeMarkers(getAssetDirectory('markers'));
