import { pronounceSyllables, type Jamo } from './hangul.js';

/** Katakana for a consonant with the vowels a, i, u, e, o. */
const K_ROW = ['カ', 'キ', 'ク', 'ケ', 'コ'];
const T_ROW = ['タ', 'ティ', 'トゥ', 'テ', 'ト'];
const P_ROW = ['パ', 'ピ', 'プ', 'ペ', 'ポ'];
const S_ROW = ['サ', 'シ', 'ス', 'セ', 'ソ'];
const CH_ROW = ['チャ', 'チ', 'チュ', 'チェ', 'チョ'];
// prettier-ignore
const ROWS: Record<string, string[]> = {
  ㄱ: K_ROW, ㄲ: K_ROW, ㅋ: K_ROW, ㄷ: T_ROW, ㄸ: T_ROW, ㅌ: T_ROW, ㅂ: P_ROW, ㅃ: P_ROW, ㅍ: P_ROW,
  ㅅ: S_ROW, ㅆ: S_ROW, ㅈ: CH_ROW, ㅉ: CH_ROW, ㅊ: CH_ROW,
  ㄴ: [...'ナニヌネノ'], ㄹ: [...'ラリルレロ'], ㅁ: [...'マミムメモ'], ㅇ: [...'アイウエオ'], ㅎ: [...'ハヒフヘホ'],
};
const VOICED_ROWS: Record<string, string[]> = {
  ㄱ: [...'ガギグゲゴ'],
  ㄷ: ['ダ', 'ディ', 'ドゥ', 'デ', 'ド'],
  ㅂ: [...'バビブベボ'],
  ㅈ: ['ジャ', 'ジ', 'ジュ', 'ジェ', 'ジョ'],
};
/** The column of the consonant's row, and the kana that follow it. */
// prettier-ignore
const VOWEL_SPELLINGS: Record<string, [number, string]> = {
  ㅏ: [0, ''], ㅣ: [1, ''], ㅢ: [1, ''], ㅜ: [2, ''], ㅡ: [2, ''], ㅐ: [3, ''], ㅔ: [3, ''], ㅒ: [3, ''], ㅖ: [3, ''],
  ㅓ: [4, ''], ㅗ: [4, ''], ㅑ: [1, 'ャ'], ㅠ: [1, 'ュ'], ㅕ: [1, 'ョ'], ㅛ: [1, 'ョ'],
  ㅘ: [2, 'ァ'], ㅟ: [2, 'ィ'], ㅙ: [2, 'ェ'], ㅚ: [2, 'ェ'], ㅞ: [2, 'ェ'], ㅝ: [2, 'ォ'],
};
// prettier-ignore
const BARE_VOWELS: Record<string, string> = {
  ㅑ: 'ヤ', ㅠ: 'ユ', ㅕ: 'ヨ', ㅛ: 'ヨ', ㅘ: 'ワ', ㅢ: 'ウィ', ㅒ: 'イェ', ㅖ: 'イェ',
};
const FINAL_KANA: Record<string, string> = {
  ㄱ: 'ク',
  ㄴ: 'ン',
  ㄷ: 'ッ',
  ㄹ: 'ル',
  ㅁ: 'ム',
  ㅂ: 'プ',
  ㅇ: 'ン',
};
const VOICED_FINALS = ' ㄴㄹㅁㅇ';
const TENSE_INITIALS = 'ㄲㄸㅃㅆㅉ';

function spellOnset({ initial, vowel }: Jamo, previous?: Jamo): string {
  const bareVowel = initial === 'ㅇ' ? BARE_VOWELS[vowel] : undefined;
  if (bareVowel) return bareVowel;
  const isVoiced = previous !== undefined && VOICED_FINALS.includes(previous.final);
  const row = (isVoiced ? VOICED_ROWS[initial] : undefined) ?? ROWS[initial];
  const [column, glide] = VOWEL_SPELLINGS[vowel] ?? [0, ''];
  const kana = row?.[column] ?? '';
  return glide ? kana.charAt(0) + glide : kana;
}

function spellCoda({ final }: Jamo, next?: Jamo): string {
  if (!next) return FINAL_KANA[final] ?? '';
  if (final === ' ' && TENSE_INITIALS.includes(next.initial)) return 'ッ';
  if (final === 'ㄱ' && 'ㄱㄲㅋㅂㅃㅍ'.includes(next.initial)) return 'ッ';
  if (final === 'ㅁ' && 'ㅂㅃㅍㅁ'.includes(next.initial)) return 'ン';
  return FINAL_KANA[final] ?? '';
}

/** Katakana for the pronunciation of Hangul: 명동 → ミョンドン. Other characters are kept. */
export function convertHangulToKana(text: string): string {
  return text.replace(/[가-힣]+/g, (run) => {
    const syllables = pronounceSyllables(run);
    return syllables
      .map((jamo, index) => spellOnset(jamo, syllables[index - 1]) + spellCoda(jamo, syllables[index + 1]))
      .join('');
  });
}
