import path from 'node:path';

import { rasterizeSvg } from './svg.mjs';

const SIZE = 1024;

// The mark is drawn around the centre of the plate, at the origin.
const PIN = 'M-217 207A300 300 0 1 1 217 207L36 397Q0 435-36 397Z';
const FORK =
  'M-112-116a11 11 0 0 1 22 0v66h15v-66a11 11 0 0 1 22 0v66h15v-66a11 11 0 0 1 22 0v84c0 24-12 38-31 45l4 101' +
  'a21 21 0 0 1-42 0l4-101c-19-7-31-21-31-45Z';
const SPOON =
  'M66-128c29 0 49 35 49 71 0 30-13 51-32 60l4 111a21 21 0 0 1-42 0l4-111c-19-9-32-30-32-60 0-36 20-71 49-71Z';
const CUTLERY = `<path d="${FORK}"/><path d="${SPOON}"/>`;

const DEFINITIONS = `<defs>
  <linearGradient id="ground" x2="0.35" y2="1">
    <stop stop-color="#F47A2E"/><stop offset="0.55" stop-color="#D9530F"/><stop offset="1" stop-color="#B93A0A"/>
  </linearGradient>
  <linearGradient id="porcelain" x2="0" y2="1">
    <stop stop-color="#FFF"/><stop offset="0.55" stop-color="#FFF9F4"/><stop offset="1" stop-color="#FFE2CD"/>
  </linearGradient>
  <linearGradient id="slope" x2="0" y2="1">
    <stop stop-color="#F2C9AD"/><stop offset="1" stop-color="#FFEBDD"/>
  </linearGradient>
  <linearGradient id="well" x2="0" y2="1">
    <stop stop-color="#FFF1E6"/><stop offset="1" stop-color="#FFF"/>
  </linearGradient>
  <linearGradient id="cutlery" x2="0" y2="1">
    <stop stop-color="#E8651C"/><stop offset="1" stop-color="#B93A0A"/>
  </linearGradient>
  <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="26"/></filter>
  <mask id="cutout">
    <path d="${PIN}" fill="#FFF"/><circle r="212" fill="none" stroke="#000" stroke-width="22"/>${CUTLERY}
  </mask>
</defs>`;

const PORCELAIN_MARK = `
  <path d="${PIN}" transform="translate(0 28)" fill="#6B1C00" opacity="0.42" filter="url(#blur)"/>
  <path d="${PIN}" fill="url(#porcelain)"/>
  <circle r="222" fill="url(#slope)"/>
  <circle cy="3" r="203" fill="url(#well)"/>
  <g fill="url(#cutlery)">${CUTLERY}</g>`;

function drawFlatMark(color) {
  return `<path d="${PIN}" fill="${color}" mask="url(#cutout)"/>`;
}

function centerMark(mark, scale) {
  return `<g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale}) translate(0 -52)">${mark}</g>`;
}

// Android masks an adaptive icon to a circle that can be as small as 66 of its 108 units.
const ADAPTIVE_SCALE = 0.7;

const transparentImages = {
  'adaptive-icon': centerMark(PORCELAIN_MARK, ADAPTIVE_SCALE),
  'monochrome-icon': centerMark(drawFlatMark('#FFF'), ADAPTIVE_SCALE),
  'splash-icon': centerMark(drawFlatMark('#C2410C'), 1.2),
  'splash-icon-dark': centerMark(drawFlatMark('#FF8447'), 1.2),
};

export async function writeAppIcons(outputDirectory) {
  const ground = `<rect width="${SIZE}" height="${SIZE}" fill="url(#ground)"/>`;
  // The App Store rejects an icon that has an alpha channel.
  await rasterizeSvg(DEFINITIONS + ground + centerMark(PORCELAIN_MARK, 1.08), { width: SIZE })
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toFile(path.join(outputDirectory, 'icon.png'));

  for (const [name, content] of Object.entries(transparentImages)) {
    await rasterizeSvg(DEFINITIONS + content, { width: SIZE })
      .png({ compressionLevel: 9 })
      .toFile(path.join(outputDirectory, `${name}.png`));
  }
}
