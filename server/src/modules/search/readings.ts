import { normalizeText } from '../../text/normalize.js';
import { romanizeHangul, romanizeJapanese } from '../translation/index.js';

/** The normalised Latin reading of Korean or Japanese text. Other scripts are only normalised. */
export function romanizeText(rawText: string): string {
  const text = rawText.normalize('NFKC');
  const hasJapanese = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text);
  return normalizeText(romanizeHangul(hasJapanese ? romanizeJapanese(text) : text));
}
