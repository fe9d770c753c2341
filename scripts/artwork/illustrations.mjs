import path from 'node:path';

import { emojiNames } from './emojiNames.mjs';
import { rasterizeEmoji } from './svg.mjs';

/** 128 points at a pixel ratio of 3. */
const PIXEL_SIZE = 384;

export async function writeIllustrations(outputDirectory) {
  for (const [artworkName, emojiName] of Object.entries(emojiNames)) {
    await rasterizeEmoji(emojiName, PIXEL_SIZE)
      .webp({ quality: 86, smartSubsample: true })
      .toFile(path.join(outputDirectory, `${artworkName}.webp`));
  }
}
