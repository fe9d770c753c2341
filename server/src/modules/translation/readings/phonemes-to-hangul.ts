import { joinSyllable, type Jamo } from './hangul.js';

// prettier-ignore
const INITIALS: Record<string, string> = {
  b: 'ㅂ', v: 'ㅂ', ch: 'ㅊ', ts: 'ㅊ', d: 'ㄷ', f: 'ㅍ', p: 'ㅍ', g: 'ㄱ', h: 'ㅎ', j: 'ㅈ', z: 'ㅈ', k: 'ㅋ',
  l: 'ㄹ', r: 'ㄹ', m: 'ㅁ', n: 'ㄴ', s: 'ㅅ', sh: 'ㅅ', t: 'ㅌ',
};
/** A phoneme that ends with a full stop is an unreleased stop, as in 캡 and 북. */
const FINALS: Record<string, string> = {
  l: 'ㄹ',
  m: 'ㅁ',
  n: 'ㄴ',
  ng: 'ㅇ',
  'p.': 'ㅂ',
  't.': 'ㅅ',
  'k.': 'ㄱ',
};
const GLIDES: Record<string, Record<string, string>> = {
  y: { ㅏ: 'ㅑ', ㅐ: 'ㅒ', ㅓ: 'ㅕ', ㅔ: 'ㅖ', ㅗ: 'ㅛ', ㅜ: 'ㅠ' },
  w: { ㅏ: 'ㅘ', ㅐ: 'ㅙ', ㅓ: 'ㅝ', ㅔ: 'ㅞ', ㅗ: 'ㅝ', ㅣ: 'ㅟ' },
};

function isVowel(phoneme = ''): boolean {
  return /^[ㅏ-ㅣ]$/.test(phoneme);
}

function mergeGlides(phonemes: string[]): string[] {
  return phonemes.flatMap((phoneme, index) => {
    const previous = phonemes[index - 1] ?? '';
    if (isVowel(phoneme)) return [GLIDES[previous === 'sh' ? 'y' : previous]?.[phoneme] ?? phoneme];
    if (!(phoneme in GLIDES)) return [phoneme];
    if (!isVowel(phonemes[index + 1])) return [phoneme === 'y' ? 'ㅣ' : 'ㅜ'];
    // Only k, g and h share a syllable with w: 퀸, but 스위트. The empty phoneme separates the syllables.
    return phoneme === 'w' && !['k', 'g', 'h'].includes(previous) ? [''] : [];
  });
}

/**
 * Spells phonemes by the Korean loanword orthography. A consonant is written in Latin letters and a vowel
 * as a jamo: ['g', 'r', 'ㅣ', 'l'] → 그릴.
 */
export function convertPhonemesToHangul(sourcePhonemes: string[]): string {
  const phonemes = mergeGlides(sourcePhonemes);
  const syllables: Jamo[] = [];
  phonemes.forEach((phoneme, index) => {
    const last = syllables.at(-1);
    const isOpen = last?.final === ' ';
    const final = FINALS[phoneme];
    const initial = INITIALS[phoneme];
    if (isVowel(phoneme)) {
      syllables.push({ initial: INITIALS[phonemes[index - 1] ?? ''] ?? 'ㅇ', vowel: phoneme, final: ' ' });
    } else if (initial && isVowel(phonemes[index + 1])) {
      if (phoneme === 'l' && isOpen) last.final = 'ㄹ';
    } else if (final && isOpen) {
      last.final = final;
    } else if (phoneme === 'm' && last?.final === 'ㄹ') {
      syllables.push({ initial: 'ㄹ', vowel: 'ㅡ', final: 'ㅁ' });
    } else if (initial) {
      syllables.push({ initial, vowel: ['sh', 'ch', 'j'].includes(phoneme) ? 'ㅣ' : 'ㅡ', final: ' ' });
    } else if (phoneme === 'ng') {
      syllables.push({ initial: 'ㅇ', vowel: 'ㅡ', final: 'ㅇ' });
    }
  });
  return syllables.map(joinSyllable).join('');
}
