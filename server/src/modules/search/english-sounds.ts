/** The ways in which a Korean or Japanese sign may transcribe an English word that no dictionary lists. */
import { buildPhoneticKey } from '../../text/phonetic-key.js';

const MAX_TEXT_LENGTH = 40;
const MAX_READING_COUNT = 2000;

/**
 * A spelling and its readings in Latin letters. The first pattern that matches applies.
 * `$&` is the spelling itself, `-` is no sound, and a reading with `*` occurs only in Japanese.
 */
// prettier-ignore
const READINGS_BY_SPELLING: [RegExp, string][] = [
  [/^kn/, 'n'], [/^wr/, 'r'], [/[ts]ion/, 'shon'], [/igh/, 'ai'], [/ng(?![aeiouy])/, 'ng ngu*'],
  [/a[iy]|e[iy]/, 'ei e ai i'], [/ee/, 'i'], [/ea/, 'i e ia'], [/ie/, 'i ai ie io'], [/oo|oa/, 'u'],
  [/o[uw]|a[uw]/, 'au o'], [/o[iy]/, 'oi'], [/ew|ue|eu/, 'yu u'],
  [/ar(?![aeiouyr])/, 'a o aru'], [/[eiou]r(?![aeiouyr])/, 'o a* eru oru'],
  // A final e is silent, also before the ending of a plural or a participle.
  [/(?<=[^aeiou])e(?=[ds]?$)/, 'u - i e'],
  [/a/, 'a e ei o'], [/e/, 'e i o'], [/i|y(?![aeiou])/, 'i ai'], [/o/, 'o a'], [/u/, 'u yu a'], [/[wy]/, '$&'],
  [/th(?=[aeiouy])/, 't s'], [/th/, 'tu su'], [/ph(?=[aeiouy])/, 'p'], [/ph/, 'pu'],
  [/t?ch(?=[aeiouy])/, 'ch k'], [/t?ch/, 'chi ku'], [/sh(?=[aeiouy])/, 'sh shu'], [/sh/, 'shi shu'],
  [/qu/, 'kw k'], [/x(?=[aeiouy])/, 'ks kus*'], [/x/, 'ksu kusu*'], [/c(?=[eiy])/, 's'], [/d?g(?=[eiy])/, 'j g'],
  [/(?<=[aeiou])s(?=[aeiouy])/, 's z'], [/s$/, 'su zu'],
  [/c?k(?=[aeiouy])/, 'k'], [/ck/, 'k ku'], [/(.)(?=\1)|h(?![aeiouy])/, '-'],
  // Neither script ends a syllable in most consonants, so a vowel is inserted.
  [/.(?=[aeiouy])|n/, '$&'], [/[cklmpt]/, '$& $&u'], [/./, '$&u'],
];
const RULES = READINGS_BY_SPELLING.map(([pattern, readings]) => ({
  pattern: new RegExp(pattern, 'y'),
  readings: readings.split(' '),
}));

function matchSpelling(word: string, offset: number, language: 'ko' | 'ja') {
  for (const { pattern, readings } of RULES) {
    pattern.lastIndex = offset;
    const spelling = pattern.exec(word)?.[0];
    if (!spelling) continue;
    return {
      length: spelling.length,
      readings: readings
        .filter((reading) => language === 'ja' || !reading.endsWith('*'))
        .map((reading) => reading.replace(/[-*]/, '').replace('$&', spelling)),
    };
  }
  throw new RangeError(`No spelling rule matches "${word}" at offset ${offset}`);
}

/**
 * The phonetic keys of the possible transcriptions of `text`, which has only the letters a to z and spaces:
 * `anthracite` includes that of 앤트러사이트. Empty when `text` is long or they are too many.
 */
export function listTranscriptionKeys(text: string, language: 'ko' | 'ja'): string[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  let prefixes = [''];
  for (const word of text.split(' ')) {
    for (let offset = 0; offset < word.length;) {
      const { length, readings } = matchSpelling(word, offset, language);
      if (prefixes.length * readings.length > MAX_READING_COUNT) return [];
      prefixes = prefixes.flatMap((prefix) => readings.map((reading) => prefix + reading));
      offset += length;
    }
  }
  // A key keeps digits, so a digit separates the readings and the rules run once for all.
  return [...new Set(buildPhoneticKey(prefixes.join('0')).split('0'))];
}
