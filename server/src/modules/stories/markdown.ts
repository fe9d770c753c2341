// Every repetition is bounded or anchored, so the matching time is linear in the length of the body.
const PHOTO_PATTERN = /!\[[^\]\n]{0,200}\]\(\/media\/([\w-]{1,64})\)/g;
const IMAGE_PATTERN = /!\[[^\]\n]{0,200}\]\([^)\n]{0,500}\)/g;
const LINK_PATTERN = /\[([^\]\n]{0,200})\]\([^)\n]{0,500}\)/g;
const BLOCK_MARKER_PATTERN = /^(?:#{1,6} |> ?|[-*+] |\d{1,9}\. |-{3,}$)/gm;
const EMPHASIS_PATTERN = /\*{1,3}([^*\n]{1,500})\*{1,3}/g;
const EXCERPT_LENGTH = 200;

/** The distinct media keys of the images in `body`, in order. */
export function findPhotoKeys(body: string): string[] {
  return [...new Set(Array.from(body.matchAll(PHOTO_PATTERN)).flatMap(([, key]) => key ?? []))];
}

/** The start of `body` without the markup that the Story Editor writes. */
export function createExcerpt(body: string): string {
  const text = body
    .replace(IMAGE_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(BLOCK_MARKER_PATTERN, '')
    .replace(EMPHASIS_PATTERN, '$1')
    .replace(/\s+/g, ' ')
    .trim();
  return Array.from(text).slice(0, EXCERPT_LENGTH).join('');
}
