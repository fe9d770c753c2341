import { TokenizerBuilder, type Tokenizer } from 'lindera-wasm-nodejs-ipadic';
import { memoizeByText } from '../../../text/memoize.js';
import { readHanCharacters } from './han.js';
import { convertToKatakana, romanizeKana } from './kana.js';

/** The IPADIC fields in use. A token that the dictionary lacks has no `reading`. */
export interface JapaneseToken {
  surface: string;
  reading?: string;
  partOfSpeech: string;
  partOfSpeechSubcategory1?: string;
  partOfSpeechSubcategory2?: string;
}

/** Pairs of an old or variant form that is frequent on signs and the form that IPADIC has. */
const KANJI_VARIANTS = new Map(
  '㐂喜 麵麺 壽寿 樓楼 來来 髙高 﨑崎 德徳 樂楽 燒焼 藝芸 萬万 圓円 黑黒 舘館 驛駅 處処 櫻桜 廣広 眞真 𠮷吉'
    .split(' ')
    .map((pair) => [...pair] as [string, string]),
);

let tokenizer: Tokenizer | undefined;

function buildTokenizer(): Tokenizer {
  const builder = new TokenizerBuilder();
  builder.setDictionary('embedded://ipadic');
  builder.setKeepWhitespace(true);
  return builder.build();
}

/** Cached, because a name is tokenized once for its translation and once for its reading. */
export const tokenizeJapanese = memoizeByText((text): readonly JapaneseToken[] => {
  tokenizer ??= buildTokenizer();
  return tokenizer.tokenize(text) as JapaneseToken[];
});

export function modernizeKanji(text: string): string {
  return [...text].map((character) => KANJI_VARIANTS.get(character) ?? character).join('');
}

export function readToken({ reading, surface }: JapaneseToken): string {
  return convertToKatakana(reading ?? readHanCharacters(surface, 'ja'));
}

/** The reading in katakana: 渋谷 → シブヤ. Other characters are kept. */
function readJapanese(text: string): string {
  return tokenizeJapanese(modernizeKanji(text)).map(readToken).join('');
}

/** The reading in lower-case Hepburn without long vowels: 東京 → tokyo. Other characters are kept. */
export function romanizeJapanese(text: string): string {
  return romanizeKana(readJapanese(text));
}
