function buildLetterMap(table: string): Map<string, string> {
  const groups = table.split(' ').map((group) => group.split('='));
  return new Map(
    groups.flatMap(([letters = '', latin = '']) => [...letters].map((letter) => [letter, latin])),
  );
}

const INITIALS = buildLetterMap(
  'ก=k ขฃคฅฆ=kh ง=ng จฉชฌ=ch ซศษส=s ญย=y ฎด=d ฏต=t ฐฑฒถทธ=th ณน=n บ=b ป=p ผพภ=ph ฝฟ=f ม=m ร=r ลฬ=l ว=w หฮ=h อ=',
);
const FINALS = buildLetterMap('กขคฆ=k ง=ng จชซฎฏฐฑฒดตถทธศษส=t ญณนรลฬ=n บปพฟภ=p ม=m ย=i ว=o');

/** `C` is the initial consonant or cluster, `F` a required final and `f` an optional one. Longest patterns first. */
// prettier-ignore
const VOWEL_PATTERNS: [string, string][] = [
  ['เCือf', 'uea'], ['เCียf', 'ia'], ['เCาะ', 'o'], ['เCอะ', 'oe'], ['เCา', 'ao'], ['เCิF', 'oe'], ['เCอf', 'oe'],
  ['เC(?=ย)F', 'oe'], ['เCะ', 'e'], ['เC็?f', 'e'], ['แCะ', 'ae'], ['แC็?f', 'ae'], ['โCะ', 'o'], ['โCf', 'o'],
  ['[ไใ]C(?:ย$)?', 'ai'], ['Cัวะ?', 'ua'], ['CัF', 'a'], ['Cำ', 'am'], ['Cะ', 'a'], ['Cาf', 'a'], ['C[ิี]f', 'i'],
  ['Cือ', 'ue'], ['C[ึื]f', 'ue'], ['C[ุู]f', 'u'], ['CรรF', 'a'], ['Cรร', 'an'], ['Cฤf', 'ri'], ['C็?อ(?![ะ-ู])f', 'o'],
  ['CวF', 'ua'], ['CF', 'o'], ['C็', 'o'], ['C', 'a'],
];
const ONSET = '(?<onset>ห[งญนมยรลว]|อย(?=[าู])|[กขค]ว(?=[ะ-ู])|[กขคปพผบฟ][รล]|[ตดท]ร|[ก-ฮ])';
/** A consonant that carries a vowel sign begins the next syllable. */
const CODA = '(?:(?<coda>[ก-สฬ])(?![ะ-ู็]|อ(?![ะ-ู])|ว[งนยดก]$|[รล][ะ-ู])(?:ร$)?)';
const SYLLABLES = VOWEL_PATTERNS.map(([pattern, vowel]) => ({
  pattern: new RegExp(
    `^${pattern
      .replace('f', 'F?')
      .replace('F', () => CODA)
      .replace('C', ONSET)}`,
  ),
  vowel,
}));
const TONE_MARKS_AND_SILENT_LETTERS = /[่-๋]|[ก-ฮ][ิุ]?์|[ๆฯ]/g;

function romanizeOnset(onset: string): string {
  if (onset === 'ทร') return 's';
  return [...onset.replace(/^[หอ](?=.)/, '')].map((letter) => INITIALS.get(letter) ?? '').join('');
}

/** The Royal Thai General System for one word, by spelling rules: เชียงใหม่ → chiangmai. */
export function romanizeThai(word: string): string {
  // NFKC decomposes the vowel sign U+0E33.
  let rest = word.replace(TONE_MARKS_AND_SILENT_LETTERS, '').replaceAll('\u0e4d\u0e32', '\u0e33');
  let latin = '';
  while (rest) {
    const syllable = SYLLABLES.find(({ pattern }) => pattern.test(rest));
    const match = syllable?.pattern.exec(rest);
    const { onset = '', coda = '' } = match?.groups ?? {};
    latin += romanizeOnset(onset) + (syllable?.vowel ?? '') + (FINALS.get(coda) ?? '');
    rest = rest.slice(match?.[0].length ?? 1);
  }
  return latin;
}
