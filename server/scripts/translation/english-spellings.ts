import { convertLatinToKana } from '../../src/modules/translation/readings/latin.js';
import { convertPhonemesToHangul } from '../../src/modules/translation/readings/phonemes-to-hangul.js';

const MAX_VARIANT_COUNT = 8;
// prettier-ignore
const VOWELS: Record<string, string> = {
  IY: 'ㅣ', IH: 'ㅣ', EH: 'ㅔ', AE: 'ㅐ', AA: 'ㅏ', AO: 'ㅗ', AH: 'ㅓ', UH: 'ㅜ', UW: 'ㅜ', ER: 'ㅓ', OW: 'ㅗ',
  EY: 'ㅔ ㅣ', AY: 'ㅏ ㅣ', OY: 'ㅗ ㅣ', AW: 'ㅏ ㅜ',
};
const LETTER_VOWELS: Record<string, string> = { a: 'ㅏ', e: 'ㅔ', i: 'ㅣ', y: 'ㅣ', o: 'ㅗ', u: 'ㅓ' };
const JAPANESE_VOWELS: Record<string, string> = {
  ㅏ: 'a',
  ㅐ: 'a',
  ㅓ: 'a',
  ㅔ: 'e',
  ㅣ: 'i',
  ㅗ: 'o',
  ㅜ: 'u',
};
const CONSONANTS: Record<string, string> = { HH: 'h', JH: 'j', ZH: 'j', DZ: 'z', DH: 'd' };
const UNRELEASED_STOPS: Record<string, string> = { P: 'p.', T: 't.', K: 'k.', B: 'p.', G: 'k.' };

/** One ARPAbet phoneme with its neighbours. `letters` is the spelling of a vowel, where it could be aligned. */
interface Context {
  phoneme: string;
  previous: string;
  next: string;
  letters: string;
  word: string;
}

function isVowel(phoneme: string): boolean {
  return /\d/.test(phoneme);
}

function alignVowelLetters(word: string, vowelCount: number): string[] {
  const withoutSilentE = word
    .replace(/(?<=[^aeiou])(?<![^aeiou]l)e([sd]?)$/, '$1')
    .replace(/(?<=q)u|^y/g, '');
  const alignments = [/[aeiouy]+/g, /[aeiouy]/g].flatMap((pattern) =>
    [withoutSilentE, word].map((spelling) => spelling.match(pattern) ?? []),
  );
  return alignments.find((letters) => letters.length === vowelCount) ?? [];
}

/** Korean spells a reduced vowel by its letter about as often as by its sound. */
function listReducedVowelOptions({ previous, next, letters, word }: Context): string[] {
  const letterVowel = LETTER_VOWELS[letters] ?? 'ㅓ';
  if (next === '') return ['ㅏ', 'ㅓ'];
  if (previous === 'Y' && letters === 'u') return ['ㅜ', 'ㅓ'];
  if (next === 'L' && /[^aeiou]les?$/.test(word) && letters === 'e') return ['ㅡ'];
  if (next === 'N' && /^[TDVPZ]$/.test(previous) && /[eo]ns?$/.test(word)) return ['ㅡ', letterVowel, 'ㅓ'];
  if (letters === 'a' || letters === 'ai') return next === 'JH' ? ['ㅣ'] : ['ㅓ', 'ㅏ'];
  return letters === 'e' ? ['ㅔ', 'ㅓ', 'ㅣ'] : [letterVowel, 'ㅓ'];
}

function listVowelOptions(context: Context): string[] {
  const { phoneme, next, letters } = context;
  const sound = phoneme.slice(0, 2);
  const vowel = VOWELS[sound] ?? '';
  const letterVowel = LETTER_VOWELS[letters] ?? vowel;
  if (phoneme === 'AH0') return listReducedVowelOptions(context);
  if (sound === 'ER') return isVowel(next) ? ['ㅓ r', `${letterVowel} r`] : ['ㅓ'];
  if (sound === 'AA' && letters === 'o') return ['ㅗ', 'ㅏ'];
  if (sound === 'OW' && context.word.includes('ow')) return ['ㅗ', 'ㅗ ㅜ'];
  if (sound === 'UW' && /^[NDT]$/.test(context.previous) && /^(u|ue|e)$/.test(letters)) return ['y ㅜ', 'ㅜ'];
  if (sound === 'AW' && next.startsWith('ER')) return ['ㅏ w'];
  if (sound === 'EH' && letters === 'a') return ['ㅐ', 'ㅏ'];
  return sound === 'AE' || sound === 'IH' ? [vowel, letterVowel] : [vowel];
}

function listConsonantOptions({ phoneme, previous, next }: Context): string[] {
  const consonant = CONSONANTS[phoneme] ?? phoneme.toLowerCase();
  if (phoneme === 'Y' && /^[NL]$/.test(previous) && /^(AH|ER)0/.test(next)) return ['ㅣ', 'y'];
  if (phoneme === 'TH') return ['s', 't'];
  if (isVowel(next) || next === 'Y') return [consonant];
  if (phoneme === 'R') {
    if (/^(I[HY]|EH|UH|AY)/.test(previous)) return ['ㅓ'];
    return previous.startsWith('AO') && next === '' ? ['ㅓ', ''] : [''];
  }
  if (phoneme === 'Z') return ['z', 's'];
  const unreleased = UNRELEASED_STOPS[phoneme];
  if (!unreleased || !isVowel(previous) || /^[LRW]$/.test(next)) return [consonant];
  const isAfterShortVowel = /^(IH|EH|AE|AA|AH|UH)/.test(previous);
  return isAfterShortVowel && 'PTKB'.includes(phoneme) ? [unreleased, consonant] : [consonant, unreleased];
}

function listPhonemeVariants(word: string, pronunciation: string): string[][] {
  const phonemes = pronunciation
    .replace(/ #.*/, '')
    .replace(/\bT S$/, 'TS')
    .replace(/\bD Z$/, 'DZ')
    .split(' ');
  const vowelLetters = alignVowelLetters(word, phonemes.filter(isVowel).length);
  let variants = [''];
  phonemes.forEach((phoneme, index) => {
    const letters = isVowel(phoneme) ? (vowelLetters.shift() ?? '') : '';
    const context = {
      phoneme,
      previous: phonemes[index - 1] ?? '',
      next: phonemes[index + 1] ?? '',
      letters,
      word,
    };
    const options = new Set(isVowel(phoneme) ? listVowelOptions(context) : listConsonantOptions(context));
    variants = [...options].flatMap((option) => variants.map((variant) => `${variant} ${option}`));
  });
  return variants.map((variant) => variant.split(' ').filter(Boolean));
}

/** Returns the likely Hangul spellings of `word`, the standard one first. `pronunciation` is in ARPAbet. */
export function listHangulSpellings(word: string, pronunciation: string): string[] {
  const spellings = listPhonemeVariants(word, pronunciation).map(convertPhonemesToHangul);
  return [...new Set(spellings)].slice(0, MAX_VARIANT_COUNT);
}

/** An approximate spelling with no long vowels, for a word that EDICT lacks. */
export function spellInKatakana(word: string, pronunciation: string): string {
  const [phonemes = []] = listPhonemeVariants(word, pronunciation);
  return convertLatinToKana(
    phonemes.map((phoneme) => JAPANESE_VOWELS[phoneme] ?? phoneme.replace('ㅡ', '')).join(''),
  );
}
