/** Generated pictures for demo content. The artwork is Microsoft's Fluent Emoji (MIT licence). */
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const CACHE_DIRECTORY = fileURLToPath(new URL('../../node_modules/.cache/demo-pictures', import.meta.url));
const WIDTH = 1200;
const HEIGHT = 900;

const TABLES = [
  { base: '#b9814f', line: '#8d5a30', cloth: '#f6efe2', stripe: '#c8452f', plate: '#fffdf8' },
  { base: '#2f3a3d', line: '#1d2527', cloth: '#c9a66b', stripe: '#8b6b38', plate: '#f3efe6' },
  { base: '#e9dcc6', line: '#cdb996', cloth: '#3d6a8a', stripe: '#dce9f0', plate: '#ffffff' },
  { base: '#6f4630', line: '#4b2c1c', cloth: '#dfe6d3', stripe: '#6d8a5b', plate: '#fbf6ea' },
  { base: '#7fa39a', line: '#5e847b', cloth: '#fbf1dc', stripe: '#e0a33c', plate: '#fffefb' },
  { base: '#d9a877', line: '#b98450', cloth: '#a9382b', stripe: '#f3d9c4', plate: '#fffaf0' },
] as const;
const AVATAR_COLORS = [
  '#d5e8f5',
  '#f9d5d9',
  '#d9ecd5',
  '#e4dcf5',
  '#fde6bd',
  '#cfeae6',
  '#f8cfb8',
  '#dbe2f7',
];

function drawEmoji(name: string, centreX: number, centreY: number, size: number): string {
  // Loaded on first use, because the file is large and only a first start needs it.
  const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji/icons.json') as {
    icons: Record<string, { body: string }>;
  };
  const icon = icons[name];
  if (!icon) throw new Error(`Fluent Emoji has no icon named ${name}`);
  return `<g transform="translate(${centreX - size / 2} ${centreY - size / 2}) scale(${size / 32})">${icon.body}</g>`;
}

function drawPlate(emoji: string, x: number, y: number, radius: number, color: string): string {
  return `
    <circle cx="${x + radius * 0.05}" cy="${y + radius * 0.09}" r="${radius * 1.12}" fill="url(#shadow)"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.82}" fill="#000" fill-opacity=".035" stroke="#000" stroke-opacity=".06" stroke-width="3"/>
    ${drawEmoji(emoji, x, y, radius * 1.42)}`;
}

/** Cached on disk, because a picture takes half a second and each browser test run seeds a new database. */
async function renderJpeg(width: number, height: number, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  const path = join(CACHE_DIRECTORY, `${createHash('sha256').update(svg).digest('hex')}.jpg`);
  if (!existsSync(path)) {
    const temporaryPath = `${path}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toFile(temporaryPath);
    await rename(temporaryPath, path);
  }
  return readFile(path);
}

/**
 * A table from above. `emojiNames` is space-separated: the dish in the centre, then up to two beside it.
 * `variant` selects the table.
 */
export function drawMeal(emojiNames: string, variant: number): Promise<Buffer> {
  const [mainEmoji = '', ...sideEmojis] = emojiNames.split(' ');
  const table = TABLES[variant % TABLES.length] ?? TABLES[0];
  const direction = Math.floor(variant / TABLES.length) % 2 ? 1 : -1;
  const sides = sideEmojis
    .slice(0, 2)
    .map((emoji, index) =>
      index === 0
        ? drawPlate(emoji, 600 + direction * 430, 185, 150, table.plate)
        : drawPlate(emoji, 600 - direction * 440, 720, 135, table.plate),
    );
  return renderJpeg(
    WIDTH,
    HEIGHT,
    `<defs>
      <radialGradient id="shadow"><stop offset=".8" stop-opacity=".38"/><stop offset="1" stop-opacity="0"/></radialGradient>
      <linearGradient id="light" x2="1" y2="1"><stop stop-color="#fff" stop-opacity=".16"/><stop offset="1" stop-opacity=".16"/></linearGradient>
      <pattern id="planks" width="900" height="150" patternUnits="userSpaceOnUse" patternTransform="rotate(${direction * 4})">
        <path d="M0 2H900" stroke="${table.line}" stroke-width="4"/>
        <path d="M0 40Q225 24 450 42T900 40M0 78Q225 96 450 76T900 78M0 118Q225 106 450 120T900 118" fill="none" stroke="${table.line}" stroke-opacity=".25" stroke-width="2"/>
      </pattern>
    </defs>
    <rect width="100%" height="100%" fill="${table.base}"/>
    <rect width="100%" height="100%" fill="url(#planks)"/>
    <g transform="rotate(${direction * 14} 600 450)">
      <rect x="206" y="160" width="800" height="600" rx="10" opacity=".16"/>
      <rect x="200" y="150" width="800" height="600" rx="10" fill="${table.cloth}"/>
      <path d="M236 150v600m18 0v-600M946 150v600m18 0v-600" stroke="${table.stripe}" stroke-width="7"/>
    </g>
    <rect width="100%" height="100%" fill="url(#light)"/>
    ${sides.join('')}
    ${drawPlate(mainEmoji, 600, 450, 330, table.plate)}`,
  );
}

export function drawAvatar(emoji: string, variant: number): Promise<Buffer> {
  const color = AVATAR_COLORS[variant % AVATAR_COLORS.length];
  return renderJpeg(
    320,
    320,
    `<rect width="100%" height="100%" fill="${color}"/>${drawEmoji(emoji, 160, 160, 220)}`,
  );
}
