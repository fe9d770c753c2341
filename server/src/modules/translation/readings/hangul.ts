const FIRST_SYLLABLE = 0xac00;
const SYLLABLE_RUN = /[가-힣]+/g;
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
const FINALS = ' ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';

/** `final` is a space in an open syllable. */
export interface Jamo {
  initial: string;
  vowel: string;
  final: string;
}

export function splitSyllable(syllable: string): Jamo {
  const offset = syllable.charCodeAt(0) - FIRST_SYLLABLE;
  return {
    initial: INITIALS.charAt(Math.floor(offset / 588)),
    vowel: VOWELS.charAt(Math.floor(offset / 28) % 21),
    final: FINALS.charAt(offset % 28),
  };
}

export function joinSyllable({ initial, vowel, final }: Jamo): string {
  const offset = INITIALS.indexOf(initial) * 588 + VOWELS.indexOf(vowel) * 28 + FINALS.indexOf(final);
  return String.fromCharCode(FIRST_SYLLABLE + offset);
}

/** Each entry is a final, its sound before a consonant, and the final and initial that it yields before a vowel. */
// prettier-ignore
const FINAL_SOUNDS = new Map([
  'ㄱㄱ ㄱ', 'ㄲㄱ ㄲ', 'ㅋㄱ ㅋ', 'ㄳㄱㄱㅅ', 'ㄺㄱㄹㄱ', 'ㄴㄴ ㄴ', 'ㄵㄴㄴㅈ', 'ㄶㄴ ㄴ', 'ㄷㄷ ㄷ',
  'ㅅㄷ ㅅ', 'ㅆㄷ ㅆ', 'ㅈㄷ ㅈ', 'ㅊㄷ ㅊ', 'ㅌㄷ ㅌ', 'ㅎㄷ ㅇ', 'ㄹㄹ ㄹ', 'ㄼㄹㄹㅂ', 'ㄽㄹㄹㅅ',
  'ㄾㄹㄹㅌ', 'ㅀㄹ ㄹ', 'ㅁㅁ ㅁ', 'ㄻㅁㄹㅁ', 'ㅂㅂ ㅂ', 'ㅍㅂ ㅍ', 'ㅄㅂㅂㅅ', 'ㄿㅂㄹㅍ', 'ㅇㅇㅇㅇ',
].map((entry) => [entry.charAt(0), [...entry.slice(1)]]));
const NASALS: Record<string, string> = { ㄱ: 'ㅇ', ㄷ: 'ㄴ', ㅂ: 'ㅁ' };
const ASPIRATES: Record<string, string> = { ㄱ: 'ㅋ', ㄷ: 'ㅌ', ㅈ: 'ㅊ' };
const PALATALS: Record<string, string> = { ㄷ: 'ㅈ', ㅌ: 'ㅊ' };

const LATIN_INITIALS = 'g kk n d tt r m b pp s ss  j jj ch k t p h'.split(' ');
const LATIN_VOWELS = 'a ae ya yae eo e yeo ye o wa wae oe yo u wo we wi yu eu ui i'.split(' ');
const LATIN_FINALS: Record<string, string> = {
  ㄱ: 'k',
  ㄴ: 'n',
  ㄷ: 't',
  ㄹ: 'l',
  ㅁ: 'm',
  ㅂ: 'p',
  ㅇ: 'ng',
};

/** Returns the sounds of `final` and of the initial of `next` where they meet. */
function assimilateBoundary(final: string, next?: Jamo): [string, string] {
  const [sound = ' ', linkedFinal = ' ', linkedInitial = 'ㅇ'] = FINAL_SOUNDS.get(final) ?? [];
  const initial = next?.initial ?? '';
  if (!next || final === ' ') return [sound, initial];
  if (initial === 'ㅇ')
    return [linkedFinal, (next.vowel === 'ㅣ' && PALATALS[linkedInitial]) || linkedInitial];
  const aspirate = 'ㅎㄶㅀ'.includes(final) ? ASPIRATES[initial] : undefined;
  if (aspirate) return [final === 'ㅎ' ? ' ' : sound, aspirate];
  if (['ㄴㄹ', 'ㄹㄴ', 'ㄹㄹ'].includes(sound + initial)) return ['ㄹ', 'ㄹ'];
  if ('ㄴㅁㄹ'.includes(initial)) return [NASALS[sound] ?? sound, initial === 'ㄹ' ? 'ㄴ' : initial];
  return [sound, initial];
}

/**
 * Applies the sound changes that the Revised Romanization writes in names. es-hangul is not used here because
 * it applies the rules for verbs and compounds to names: 묵호 → muko, 상일 → sangnil.
 */
export function pronounceSyllables(run: string): Jamo[] {
  const syllables = [...run].map(splitSyllable);
  syllables.forEach((syllable, index) => {
    const next = syllables[index + 1];
    const [final, initial] = assimilateBoundary(syllable.final, next);
    syllable.final = final;
    if (next) next.initial = initial;
  });
  return syllables;
}

function romanizeSyllable({ initial, vowel, final }: Jamo, previous?: Jamo): string {
  const onset =
    initial === 'ㄹ' && previous?.final === 'ㄹ' ? 'l' : LATIN_INITIALS[INITIALS.indexOf(initial)];
  return `${onset}${LATIN_VOWELS[VOWELS.indexOf(vowel)]}${LATIN_FINALS[final] ?? ''}`;
}

/** Revised Romanization in lower case: 종로 → jongno. Other characters are kept. */
export function romanizeHangul(text: string): string {
  return text.replace(SYLLABLE_RUN, (run) =>
    pronounceSyllables(run)
      .map((syllable, index, syllables) => romanizeSyllable(syllable, syllables[index - 1]))
      .join(''),
  );
}
