const FIRST_SYLLABLE = 0xac00;
const FIRST_INITIAL = 0x1100;
const VOWEL_COUNT = 21;
const FINAL_COUNT = 28;
const SYLLABLES_PER_INITIAL = VOWEL_COUNT * FINAL_COUNT;

// The keys of a two-set keyboard for each jamo, in Unicode order.
const INITIAL_KEYS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
const VOWEL_KEYS = 'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(' ');
const FINAL_KEYS =
  ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
const FIRST_KEY_VOWEL_INDEXES = VOWEL_KEYS.map((keys) => VOWEL_KEYS.indexOf(keys.charAt(0)));

const SYLLABLES = /[가-힣]/g;
/** Normalisation turns a consonant typed alone (ㅁ, U+3141) into an initial (U+1106). */
const INITIALS = /[\u1100-\u1112]/g;

function getJamoIndexes(syllable: string) {
  const offset = syllable.charCodeAt(0) - FIRST_SYLLABLE;
  return {
    initial: Math.floor(offset / SYLLABLES_PER_INITIAL),
    vowel: Math.floor(offset / FINAL_COUNT) % VOWEL_COUNT,
    final: offset % FINAL_COUNT,
  };
}

function buildOpenSyllable(initial: number, vowel: number): string {
  return String.fromCharCode(FIRST_SYLLABLE + initial * SYLLABLES_PER_INITIAL + vowel * FINAL_COUNT);
}

export function isSyllable(character: string): boolean {
  return character >= '가' && character <= '힣';
}

export function isInitialsOnly(text: string): boolean {
  return /^[\u1100-\u1112]+$/.test(text);
}

/** 명동교자 → ㅁㄷㄱㅈ. Other characters are dropped. */
export function extractInitials(text: string): string {
  return (text.match(SYLLABLES) ?? [])
    .map((syllable) => String.fromCharCode(FIRST_INITIAL + getJamoIndexes(syllable).initial))
    .join('');
}

/** The syllable after its first two keystrokes: 동 → 도, 관 → 고. Other characters are kept. */
export function truncateSyllable(character: string): string {
  if (!isSyllable(character)) return character;
  const { initial, vowel } = getJamoIndexes(character);
  return buildOpenSyllable(initial, FIRST_KEY_VOWEL_INDEXES[vowel] ?? vowel);
}

/** Every result of `truncateSyllable` that starts with `initial`. */
export function listTruncatedSyllables(initial: string): string[] {
  return [...new Set(FIRST_KEY_VOWEL_INDEXES)].map((vowel) =>
    buildOpenSyllable(initial.charCodeAt(0) - FIRST_INITIAL, vowel),
  );
}

/** Half-typed text is a prefix of the finished text in this form: 교ㅈ and 굦 are prefixes of 교자. */
export function convertToKeystrokes(text: string): string {
  return text
    .replace(SYLLABLES, (syllable) => {
      const { initial, vowel, final } = getJamoIndexes(syllable);
      return `${INITIAL_KEYS[initial]}${VOWEL_KEYS[vowel]}${FINAL_KEYS[final]}`;
    })
    .replace(INITIALS, (initial) => INITIAL_KEYS[initial.charCodeAt(0) - FIRST_INITIAL] ?? initial);
}
