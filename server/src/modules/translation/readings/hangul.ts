import { romanize } from 'es-hangul';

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

/** Revised Romanization in lower case: 종로 → jongno. Other characters are kept. */
export function romanizeHangul(text: string): string {
  return text.replace(SYLLABLE_RUN, (run) => romanize(run));
}
