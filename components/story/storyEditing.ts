/** A story's body as the editor shows it: one more text than photos, with each photo between two texts. */
interface StoryParts {
  texts: string[];
  photoKeys: string[];
}

export interface Selection {
  start: number;
  end: number;
}

interface TextEdit {
  text: string;
  selection: Selection;
}

export type TextFormat = 'heading' | 'bold' | 'italic' | 'list' | 'quote' | 'link';

const PHOTO_PATTERN = /\n{0,2}!\[[^\]\n]{0,200}\]\(\/media\/([\w-]{1,64})\)\n{0,2}/;
const LINE_PREFIXES = { heading: '## ', list: '- ', quote: '> ' };
const LINE_PREFIX_PATTERN = /^(#{1,6}|-|>) /;
const EMPHASIS_MARKERS = { bold: '**', italic: '*' };
const LINK_PREFIX = 'https://';

export function splitBody(body: string): StoryParts {
  const parts = body.split(PHOTO_PATTERN);
  return {
    texts: parts.filter((_part, index) => index % 2 === 0),
    photoKeys: parts.filter((_part, index) => index % 2 === 1),
  };
}

function formatPhoto(key: string): string {
  return `\n\n![](/media/${key})\n\n`;
}

function joinBody({ texts, photoKeys }: StoryParts): string {
  return texts.map((text, index) => text + (photoKeys[index] ? formatPhoto(photoKeys[index]) : '')).join('');
}

export function replaceText(body: string, textIndex: number, newText: string): string {
  const { texts, photoKeys } = splitBody(body);
  return joinBody({ texts: texts.map((text, index) => (index === textIndex ? newText : text)), photoKeys });
}

/** Inserts the photo between lines, after the one that holds `offset`, so that no sentence or markup is cut. */
export function insertPhoto(body: string, textIndex: number, offset: number, key: string): string {
  const text = splitBody(body).texts[textIndex] ?? '';
  const lineEnd = offset === 0 ? 0 : findLineEnd(text, offset);
  const newText = text.slice(0, lineEnd).trimEnd() + formatPhoto(key) + text.slice(lineEnd).trimStart();
  return replaceText(body, textIndex, newText);
}

/** Joins the texts on both sides of the photo. */
export function removePhoto(body: string, photoIndex: number): string {
  const { texts, photoKeys } = splitBody(body);
  texts.splice(
    photoIndex,
    2,
    texts
      .slice(photoIndex, photoIndex + 2)
      .filter(Boolean)
      .join('\n\n'),
  );
  photoKeys.splice(photoIndex, 1);
  return joinBody({ texts, photoKeys });
}

function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index < 0 ? text.length : index;
}

function toggleLinePrefix({ text, selection }: TextEdit, prefix: string): TextEdit {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = findLineEnd(text, selection.end);
  const lines = text.slice(start, end).split('\n');
  const newPrefix = lines.every((line) => line.startsWith(prefix)) ? '' : prefix;
  const block = lines.map((line) => newPrefix + line.replace(LINE_PREFIX_PATTERN, '')).join('\n');
  const cursor = start + block.length;
  return { text: text.slice(0, start) + block + text.slice(end), selection: { start: cursor, end: cursor } };
}

/**
 * Markdown ignores a marker that has whitespace on its inner side, or punctuation inside and a letter
 * outside, as in `**「寿司」**が`. So the markers enclose only the words of each selected line.
 */
function emphasizeLine(line: string, marker: string): string {
  return line.replace(/[^\s\p{P}\p{S}](?:.*[^\s\p{P}\p{S}])?/u, (words) => marker + words + marker);
}

function toggleEmphasis({ text, selection: { start, end } }: TextEdit, marker: string): TextEdit {
  const [before, selected, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  // One asterisk is italic, two are bold, and three are both.
  const asteriskCount = Math.min(
    /\*{0,3}$/.exec(before)?.[0].length ?? 0,
    /^\*{0,3}/.exec(after)?.[0].length ?? 0,
  );
  if (asteriskCount === marker.length || asteriskCount === 3) {
    return {
      text: before.slice(0, -marker.length) + selected + after.slice(marker.length),
      selection: { start: start - marker.length, end: end - marker.length },
    };
  }
  const emphasized = selected
    ? selected
        .split('\n')
        .map((line) => emphasizeLine(line, marker))
        .join('\n')
    : marker + marker;
  if (emphasized === selected) return { text, selection: { start, end } };
  return {
    text: before + emphasized + after,
    selection: {
      start: start + emphasized.indexOf(marker) + marker.length,
      end: start + emphasized.lastIndexOf(marker),
    },
  };
}

/** Selects the address of the new link for typing or pasting over, or its empty label. */
function insertLink({ text, selection: { start, end } }: TextEdit): TextEdit {
  const label = text.slice(start, end);
  const addressStart = end + '[]('.length;
  return {
    text: `${text.slice(0, start)}[${label}](${LINK_PREFIX})${text.slice(end)}`,
    selection: label
      ? { start: addressStart, end: addressStart + LINK_PREFIX.length }
      : { start: start + 1, end: start + 1 },
  };
}

export function applyFormat(edit: TextEdit, format: TextFormat): TextEdit {
  if (format === 'link') return insertLink(edit);
  if (format === 'bold' || format === 'italic') return toggleEmphasis(edit, EMPHASIS_MARKERS[format]);
  return toggleLinePrefix(edit, LINE_PREFIXES[format]);
}
