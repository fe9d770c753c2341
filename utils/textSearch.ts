const KANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

/** Folds case, width, accents and katakana as the server's search does. Voicing marks stay: パン is not ハン. */
function normalizeText(text: string): string {
  const unaccentedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .normalize('NFC');
  return unaccentedText
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KANA_OFFSET))
    .replace(/[^\p{L}\p{N}\p{M}\n]+/gu, ' ');
}

/** The text that search patterns are tested against. No match spans two fields. */
export function buildSearchText(fields: readonly (string | null | undefined)[]): string {
  return normalizeText(fields.filter(Boolean).join('\n'));
}

/**
 * One pattern per word of `query`. A Latin word matches the start of a word ("tea" misses "steak"); other
 * scripts match anywhere. Spaces in the searched text are ignored, since Korean spacing varies.
 */
export function buildSearchPatterns(query: string): RegExp[] {
  // A trailing jamo is a Hangul syllable that is still being composed.
  const words = normalizeText(query.replace(/[ㄱ-ㅣ]+$/, '')).match(/\S+/g) ?? [];
  // Normalised words hold no regular expression syntax.
  return words.map(
    (word) => new RegExp((/^[a-z]/.test(word) ? '(?:^|[^a-z])' : '') + Array.from(word).join(' ?')),
  );
}
