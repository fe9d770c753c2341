import { Buffer } from 'node:buffer';
import { createRequire } from 'node:module';

import sharp from 'sharp';

const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji/icons.json');

/** Returns a sharp pipeline of the SVG `content`, whose view box is `width` by `height`. */
export function rasterizeSvg(content, { width, height = width, scale = 1 }) {
  const size = `width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`));
}

export function rasterizeEmoji(emojiName, pixelSize) {
  return rasterizeSvg(icons[emojiName].body, { width: 32, scale: pixelSize / 32 });
}
