import { joinSyllable, splitSyllable } from '../readings/hangul.js';

const INITIAL_VARIANTS: Record<string, string> = { ㄲ: 'ㅋ', ㄸ: 'ㅌ', ㅃ: 'ㅂ', ㅆ: 'ㅅ', ㅉ: 'ㅊ' };
const VOWEL_VARIANTS: Record<string, string> = { ㅐ: 'ㅔ', ㅒ: 'ㅖ', ㅙ: 'ㅞ', ㅚ: 'ㅞ' };
const PALATAL_VOWEL_VARIANTS: Record<string, string> = { ㅑ: 'ㅏ', ㅕ: 'ㅓ', ㅛ: 'ㅗ', ㅠ: 'ㅜ', ㅖ: 'ㅔ' };
// prettier-ignore
const KATAKANA_VARIANTS: [RegExp, string][] = [
  [/ヴァ/g, 'バ'], [/ヴィ/g, 'ビ'], [/ヴェ/g, 'ベ'], [/ヴォ/g, 'ボ'], [/ヴ/g, 'ブ'], [/ヂ/g, 'ジ'], [/ヅ/g, 'ズ'],
  [/(?<=[ウク])ィ/g, 'イ'], [/(?<=[ウク])ェ/g, 'エ'], [/(?<=[ウク])ォ/g, 'オ'],
  [/(?<=[エケセテネヘメレゲゼデベペェ])イ|(?<=[オコソトノホモロゴゾドボポョォ])ウ/g, 'ー'], [/(?<=...)ー$/, ''],
];

/** Maps the usual misspellings of a loanword to one key (쥬스 and 주스), keeping the syllable count. */
export function getHangulKey(hangul: string): string {
  return [...hangul]
    .map((syllable) => {
      const jamo = splitSyllable(syllable);
      const initial = INITIAL_VARIANTS[jamo.initial] ?? jamo.initial;
      const vowel = VOWEL_VARIANTS[jamo.vowel] ?? jamo.vowel;
      const palatalVowel = 'ㅈㅊ'.includes(initial) ? PALATAL_VOWEL_VARIANTS[vowel] : undefined;
      return joinSyllable({ initial, vowel: palatalVowel ?? vowel, final: jamo.final });
    })
    .join('')
    .replaceAll('쉐', '셰')
    .replaceAll('쉬', '시');
}

/** Maps the variant spellings of a loanword to one key: キャンディー and キャンディ. */
export function getKatakanaKey(katakana: string): string {
  return KATAKANA_VARIANTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    katakana,
  );
}

/** Whether `hangul` has a syllable that is rare in native and Sino-Korean words, such as 스, 카 or an initial ㄹ. */
export function hasForeignSyllable(hangul: string): boolean {
  return [...hangul].map(splitSyllable).some(({ initial, vowel, final }, index) => {
    if (initial === 'ㅋ' || (initial === 'ㄹ' && index === 0)) return true;
    if (vowel === 'ㅡ')
      return 'ㅌㅍㅂㅈㅊ'.includes(initial) || ('ㅅㄷㄱ'.includes(initial) && final === ' ');
    if (vowel === 'ㅔ') return !'ㅅㅈㄴㄱㅊ'.includes(initial) || final !== ' ';
    return (
      ('ㅌㄷ'.includes(initial) && vowel === 'ㅣ') ||
      ('ㅌㅍ'.includes(initial) && vowel === 'ㅓ') ||
      (index > 0 && initial + vowel + final === 'ㄷㅓ ')
    );
  });
}
