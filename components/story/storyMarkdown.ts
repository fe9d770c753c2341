import { MarkdownIt } from 'react-native-markdown-display';

const MAX_TOKEN_COUNT = 2500;
const MAX_DEPTH = 10;
const MAX_IMAGE_COUNT = 40;

/** Only the syntax that the reader styles. HTML, tables, code and reference links stay plain text. */
export const storyParser = new MarkdownIt('zero').enable([
  'heading',
  'list',
  'blockquote',
  'hr',
  'emphasis',
  'link',
  'image',
  'newline',
  'escape',
]);

/** False when `body` would create enough views, or nest them deeply enough, to block the interface. */
export function isWithinRenderLimits(body: string): boolean {
  const tokens = storyParser.parse(body, {}).flatMap((token) => [token, ...(token.children ?? [])]);
  if (tokens.length > MAX_TOKEN_COUNT) return false;
  if (tokens.filter(({ type }) => type === 'image').length > MAX_IMAGE_COUNT) return false;
  let depth = 0;
  return tokens.every(({ nesting }) => {
    depth += nesting;
    return depth <= MAX_DEPTH;
  });
}

/** True for a photo on Platepin's own server. An image elsewhere would reveal the reader's address. */
export function isOwnPhotoUrl(url: string): boolean {
  return /^\/media\/[\w-]+$/.test(url);
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^/]/i.test(url);
}
