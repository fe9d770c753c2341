import { readHanCharacters } from '../readings/han.js';
import { readToken, type JapaneseToken } from '../readings/japanese.js';
import { convertToKatakana } from '../readings/kana.js';

/** A word of a name as the katakana readings of its morphemes. A long vowel never spans two kanji morphemes. */
export interface JapaneseWord {
  readings: string[];
  isParticle: boolean;
  isKatakana: boolean;
}

const KATAKANA_WORD = /^[ァ-ヶー]{2,}$/;
const HIRAGANA_WORD = /^[ぁ-ゖー]+$/;
const PARTICLES = ['の', 'と'];
const SINGLE_KANJI = /^\p{Script=Han}$/u;
/** Characters that end a shop's name, with their readings there. */
// prettier-ignore
export const SUFFIX_READINGS: Record<string, string> = {
  屋: 'ヤ', 家: 'ヤ', 亭: 'テイ', 庵: 'アン', 軒: 'ケン', 苑: 'エン', 園: 'エン', 楼: 'ロウ', 樓: 'ロウ', 堂: 'ドウ', 館: 'カン',
  荘: 'ソウ', 房: 'ボウ', 舎: 'シャ', 処: 'ドコロ', 焼: 'ヤキ',
};
/** The kanji before one of these suffixes usually have their Sino-Japanese readings. */
const SINO_JAPANESE_SUFFIXES = '亭庵軒苑園楼樓堂館荘房舎';
/** The usual readings of single kanji inside a name. The tokenizer often reads them as given names: 太 → Futoshi. */
// prettier-ignore
const NAME_READINGS: Record<string, string> = {
  小: 'コ', 丸: 'マル', 吉: 'キチ', 太: 'タ', 乃: 'ノ', 之: 'ノ', 川: 'カワ', 田: 'タ', 山: 'ヤマ', 野: 'ノ', 井: 'イ', 木: 'キ', 村: 'ムラ',
  松: 'マツ', 鳥: 'トリ', 魚: 'ウオ', 花: 'ハナ', 子: 'コ', 蔵: 'クラ', 政: 'マサ', 正: 'マサ', 竹: 'タケ', 梅: 'ウメ', 島: 'シマ',
  志: 'シ', 八: 'ハチ', 一: 'イチ', 好: 'ヨシ', 芳: 'ヨシ', 富: 'トミ', 串: 'クシ', 虎: 'トラ', 寅: 'トラ', 鶴: 'ツル', 亀: 'カメ',
  美: 'ミ', 久: 'キュウ', 平: 'ヘイ', 楽: 'ラク', 助: 'スケ', 勝: 'カツ', 玉: 'タマ', 金: 'キン', 喜: 'キ', 天: 'テン', 元: 'ゲン',
};

function isKanaWord({ surface }: JapaneseToken): boolean {
  return !/\p{Script=Han}/u.test(surface);
}

function isWordBreak(word: JapaneseToken[], token: JapaneseToken): boolean {
  const wordLength = word.reduce((length, { surface }) => length + surface.length, 0);
  const last = word.at(-1)?.surface ?? '';
  if (wordLength < 2 || token.surface in SUFFIX_READINGS) return false;
  if (last in SUFFIX_READINGS && wordLength > 2 && !isKanaWord(token)) return true;
  if (last === '処' || (wordLength > 2 && SINO_JAPANESE_SUFFIXES.includes(last))) return true;
  if (token.surface.length < 2) return false;
  if (KATAKANA_WORD.test(token.surface) || KATAKANA_WORD.test(last)) return true;
  if (token.partOfSpeechSubcategory1 === '接尾') return false;
  if (!HIRAGANA_WORD.test(token.surface)) return true;
  return token.surface.length > 2 && token.partOfSpeech === '名詞' && !HIRAGANA_WORD.test(last);
}

/** The tokenizer finds particles inside unknown hiragana words too, so one neighbour must be in another script. */
function isParticle(token: JapaneseToken, previous?: JapaneseToken, next?: JapaneseToken): boolean {
  if (!PARTICLES.includes(token.surface) || (next && next.surface in SUFFIX_READINGS)) return false;
  const isDistinct = (neighbour?: JapaneseToken) => !HIRAGANA_WORD.test(neighbour?.surface ?? '');
  if (token.surface === 'と') return isDistinct(previous) && isDistinct(next);
  return isDistinct(next) || (isDistinct(previous) && (next?.surface.length ?? 0) > 1);
}

function readSingleKanji(token: JapaneseToken, word: JapaneseToken[]): string {
  const { surface } = token;
  const suffixReading = token === word[0] ? undefined : SUFFIX_READINGS[surface];
  if (suffixReading) return suffixReading;
  if (word.length > 2 && SINO_JAPANESE_SUFFIXES.includes(word.at(-1)?.surface ?? '')) {
    return readHanCharacters(surface, 'ja');
  }
  const isGivenName = token.partOfSpeechSubcategory2 === '人名';
  return NAME_READINGS[surface] ?? (isGivenName ? readHanCharacters(surface, 'ja') : readToken(token));
}

function readWord(word: JapaneseToken[]): string[] {
  const readings: string[] = [];
  for (const token of word) {
    const isSingleKanji = word.length > 1 && SINGLE_KANJI.test(token.surface);
    if (token.surface === '々') readings.push(readings.at(-1) ?? '');
    else if (isKanaWord(token)) readings.push((readings.pop() ?? '') + convertToKatakana(token.surface));
    else {
      const geminate = readings.at(-1)?.endsWith('ッ') ? readings.pop() : '';
      readings.push(geminate + (isSingleKanji ? readSingleKanji(token, word) : readToken(token)));
    }
  }
  return readings;
}

/**
 * Groups the tokenizer's morphemes into the words that a sign would show: 大 + 島 + 屋 is one word.
 * `tokens` is a part of a name; `isFirst` and `isLast` say whether it begins or ends the name.
 */
export function groupJapaneseWords(
  tokens: JapaneseToken[],
  isFirst: boolean,
  isLast: boolean,
): JapaneseWord[] {
  const groups: { tokens: JapaneseToken[]; isParticle: boolean }[] = [];
  tokens.forEach((token, index) => {
    const group = groups.at(-1);
    const isAtEdge = (isFirst && index === 0) || (isLast && index === tokens.length - 1);
    const isTokenParticle = !isAtEdge && isParticle(token, tokens[index - 1], tokens[index + 1]);
    if (!group || group.isParticle || isTokenParticle || isWordBreak(group.tokens, token)) {
      groups.push({ tokens: [token], isParticle: isTokenParticle });
    } else {
      group.tokens.push(token);
    }
  });
  return groups.map((group) => ({
    readings: readWord(group.tokens),
    isParticle: group.isParticle,
    isKatakana: group.tokens.every(({ surface }) => KATAKANA_WORD.test(surface)),
  }));
}
