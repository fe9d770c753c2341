import { TokenizerBuilder, type Tokenizer } from 'lindera-wasm-nodejs-ipadic';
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

let tokenizer: Tokenizer | undefined;

function buildTokenizer(): Tokenizer {
  const builder = new TokenizerBuilder();
  builder.setDictionary('embedded://ipadic');
  builder.setKeepWhitespace(true);
  return builder.build();
}

export function tokenizeJapanese(text: string): JapaneseToken[] {
  tokenizer ??= buildTokenizer();
  return tokenizer.tokenize(text) as JapaneseToken[];
}

export function readToken({ reading, surface }: JapaneseToken): string {
  return convertToKatakana(reading ?? readHanCharacters(surface, 'ja'));
}

/** The reading in katakana: 渋谷 → シブヤ. Other characters are kept. */
export function readJapanese(text: string): string {
  return tokenizeJapanese(text).map(readToken).join('');
}

/** The reading in lower-case Hepburn without long vowels: 東京 → tokyo. Other characters are kept. */
export function romanizeJapanese(text: string): string {
  return romanizeKana(readJapanese(text));
}
