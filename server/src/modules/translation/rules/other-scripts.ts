import anyAscii from 'any-ascii';
import type { Language } from '../../../language.js';
import { convertLatinToHangul, convertLatinToKana } from '../readings/latin.js';
import { romanizeThai } from '../readings/thai.js';
import { getLexicon, getTermKey } from './lexicon.js';
import { capitalizeWord, findCheapestSplit, type Segment } from './segmentation.js';

const MAX_TERM_WORD_COUNT = 5;
const MIN_COMPOUND_PART_LENGTH = 4;
const THAI_SHOP_PREFIX = /^ร้าน(?!อาหาร)(?=.)/;
/** The cost of an unknown word by its length. Most Chinese words have two characters. */
const CHINESE_WORD_COSTS: Record<number, number> = { 1: 4, 2: 5, 3: 8 };
const wordSegmenter = new Intl.Segmenter('th', { granularity: 'word' });

function spellLatinWord(latin: string, language: Language): string {
  if (language === 'en') return capitalizeWord(latin);
  return language === 'ko' ? convertLatinToHangul(latin) : convertLatinToKana(latin);
}

/** Replaces the longest sequences of `words` that are terms, and renders each other word with `renderWord`. */
function translateWords(
  words: string[],
  language: Language,
  renderWord: (word: string) => string,
): Segment[] {
  const { otherTerms } = getLexicon();
  const keys = words.map(getTermKey);
  const pieces = findCheapestSplit(words.length, (start, end) => {
    const term =
      end - start <= MAX_TERM_WORD_COUNT ? otherTerms.get(keys.slice(start, end).join('')) : undefined;
    if (term?.[language]) return { cost: 1, term };
    return end - start === 1 ? { cost: 2, term: undefined } : undefined;
  });
  return pieces.map(({ start, term }) => ({
    kind: term?.kind ?? 'word',
    text: term?.[language] ?? renderWord(words[start] ?? ''),
  }));
}

function splitWords(run: string): string[] {
  return [...wordSegmenter.segment(run)].map(({ segment }) => segment);
}

export function translateThaiRun(run: string, language: Language): Segment[] {
  // The segmenter's dictionary has the composed vowel sign U+0E33, which NFKC decomposes.
  const words = splitWords(run.replaceAll('\u0e4d\u0e32', '\u0e33').replace(THAI_SHOP_PREFIX, ''));
  return translateWords(words, language, (word) => spellLatinWord(romanizeThai(word), language));
}

/** Pinyin, or the characters themselves for readers of Japanese. */
export function translateChineseRun(run: string, language: Language): Segment[] {
  const { otherTerms } = getLexicon();
  const characters = [...run];
  const pieces = findCheapestSplit(characters.length, (start, end) => {
    const text = characters.slice(start, end).join('');
    const term = end - start > 1 ? otherTerms.get(text) : undefined;
    if (term?.[language]) return { cost: 1, text, term };
    const cost = CHINESE_WORD_COSTS[end - start];
    return cost ? { cost, text, term: undefined } : undefined;
  });
  return pieces.map(({ text, term }) => {
    if (term) return { kind: term.kind, text: term[language] };
    if (language === 'ja') return { kind: 'word', text };
    const syllables = [...text].map((character) => spellLatinWord(anyAscii(character), language));
    return { kind: 'word', text: capitalizeWord(syllables.join('').toLowerCase()) };
  });
}

function findEnglishWord(word: string) {
  return getLexicon().loanwordsByEnglish.get(word.toLowerCase());
}

/** Also spells a plural or possessive (Kings, Ying's) and a compound of two known words (Guesthouse). */
function spellEnglishWord(word: string, language: 'ko' | 'ja'): string | undefined {
  const stem = word.replace(/['’]?s$/i, '');
  const loanword = findEnglishWord(word);
  if (loanword?.isCommon || stem === word || (loanword && !findEnglishWord(stem))) {
    return loanword?.[language] ?? spellCompound(word, language);
  }
  const spelling = /['’]/.test(word)
    ? (spellEnglishWord(stem, language) ?? spellLatinWord(stem, language))
    : spellEnglishWord(stem, language);
  return spelling && spelling + (language === 'ko' ? '스' : 'ズ');
}

function spellCompound(word: string, language: 'ko' | 'ja'): string | undefined {
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= word.length - MIN_COMPOUND_PART_LENGTH; index++) {
    const [left, right] = [word.slice(0, index), word.slice(index)].map(findEnglishWord);
    if (left && right && (left.isCommon || right.isCommon)) return left[language] + right[language];
  }
  return undefined;
}

/** Spells a run of Latin-script words for readers of Korean or Japanese. Initialisms stay as they are. */
export function translateLatinRun(run: string, language: 'ko' | 'ja'): Segment[] {
  const words = run.split(/[ -]+|(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll}{2})/u);
  // Short words of other languages often have an English homograph: "Ban Mai", "Mie Ayam".
  const isEnglishName = words.every((word) => spellEnglishWord(word, language));
  return translateWords(words, language, (word) => {
    const isCommon = findEnglishWord(word)?.isCommon;
    const isInitialism = /^[A-Z]{1,3}$|\d/.test(word) || !/[aeiouy]/i.test(anyAscii(word));
    if (isInitialism && !isCommon) return word;
    const isEnglish = isEnglishName || isCommon || word.length > 4;
    return (isEnglish ? spellEnglishWord(word, language) : undefined) ?? spellLatinWord(word, language);
  });
}

/** Any other script, through its ASCII transliteration. */
export function translateOtherRun(run: string, language: Language): Segment[] {
  return [{ kind: 'word', text: spellLatinWord(anyAscii(run), language) }];
}
