const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

// Only U+0300-036F are accents. Other combining marks carry meaning in kana (パ, ハ) and Thai.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|\p{Variation_Selector}|['’`ʼ]/gu;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
/** Most names and all readings. Skipping the Unicode normalisation for them shortens an import. */
const PLAIN_TEXT = /^[a-zA-Z\d가-힣]+(?: [a-zA-Z\d가-힣]+)*$/;

/**
 * The form in which names and queries are compared: lower case, no accents, hiragana for katakana,
 * and single spaces for punctuation. It does not depend on the database's locale.
 */
export function normalizeText(text: string): string {
  if (PLAIN_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replaceAll('đ', 'd')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replace(SEPARATORS, ' ')
    .trim();
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** Scripts that are written without reliable spaces between words. */
const UNSPACED = String.raw`\p{sc=Hangul}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED}]`, 'u');
const SEGMENT = new RegExp(`[${UNSPACED}]+|[^ ${UNSPACED}]+`, 'gu');

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}

/** Splits normalised text at spaces and between spaced and unspaced scripts: `bhc치킨` → `bhc`, `치킨`. */
export function splitSegments(text: string): string[] {
  return text.match(SEGMENT) ?? [];
}
