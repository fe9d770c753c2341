import type { Language } from '../../language.js';
import { readHanCharacters } from './readings/han.js';
import { formatName } from './rules/formatting.js';
import { translateJapaneseRun } from './rules/japanese.js';
import { translateKoreanRun } from './rules/korean.js';
import { getLexicon, getTermKey } from './rules/lexicon.js';
import {
  translateChineseRun,
  translateLatinRun,
  translateOtherRun,
  translateThaiRun,
} from './rules/other-scripts.js';
import type { Segment } from './rules/segmentation.js';
import { detectNameLanguage, isNameInLanguage, type NameLanguage } from './scripts.js';
import type { Translator } from './types.js';

const MAX_CHAIN_RUN_COUNT = 5;
const LEGAL_FORM =
  /\((?:[株有同名資]|주|유|사|합)\)|株式会社|有限会社|合同会社|주식회사|유한회사|농업회사법인|영농조합법인/g;
const RUN = new RegExp(
  [
    '(?<hangul>[가-힣]+)',
    '(?<cjk>[\\p{Script=Han}ぁ-ゖァ-ヶ][\\p{Script=Han}ぁ-ゖァ-ヶー]*)',
    '(?<thai>[ก-๎]+)',
    "(?<latin>\\p{Script=Latin}[\\p{Script=Latin}\\p{M}\\d'’]*(?:[ -]\\p{Script=Latin}[\\p{Script=Latin}\\p{M}\\d'’]*)*)",
    '(?<other>\\p{L}[\\p{L}\\p{M}]*?(?=$|[^\\p{L}\\p{M}]|[\\p{Script=Latin}\\p{Script=Han}가-힣ぁ-ヶ]))',
    '\\d+(?:[.,:/-]\\d+)*(?:st|nd|rd|th)?|\\s+|.',
  ].join('|'),
  'gu',
);
// prettier-ignore
const CHARACTER_REPLACEMENTS: [RegExp, string][] = [
  [/[・·、「」『』]/g, ' '], [/。/g, '.'], [/〇/g, '0'],
  [/[【〈《]/g, '('], [/[】〉》]/g, ')'], [/(?<=[ぁ-ゖァ-ヶ])[〜~](?=[ぁ-ゖァ-ヶ])/g, 'ー'],
  [/([ぁ-ゖァ-ヶ])[ゝヽ]/g, '$1$1'], [/([ぁ-ゖァ-ヶ])[ゞヾ]/g, '$1$1\u3099'], [/(?<=[ァ-ヶ])二(?=[ァ-ヶー])/g, 'ニ'], [/(?<=[ァ-ヶ])[-‐−–—―](?![ァ-ヶ]{3})/g, 'ー'],
];

function cleanName(name: string): string {
  const text = name.normalize('NFKC').replace(LEGAL_FORM, ' ');
  return CHARACTER_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .normalize('NFC')
    .trim();
}

/** Thai and Chinese signs often carry the owner's own Latin-script name, which outranks a reading. */
function findLatinName(text: string): string | undefined {
  const parts = text
    .split(/[\p{Script=Han}\p{Script=Thai}|/()]+/u)
    .map((part) => part.replace(/^[\s-]+|[\s-]+$/g, ''));
  const longest = parts.reduce((left, right) => (right.length > left.length ? right : left));
  const wordCount = longest.match(/\p{Script=Latin}{2,}/gu)?.length ?? 0;
  return wordCount >= 2 && detectNameLanguage(longest) === 'latin' ? longest : undefined;
}

/** A sign that has its name in two scripts translates to the same words twice: 비건 키친(Vegan Kitchen). */
function removeRepetition(translation: string): string {
  const [, name = '', repetition] = /^(.+?) ?\((.+)\)$/.exec(translation) ?? [];
  return repetition && getTermKey(name) === getTermKey(repetition) ? name : translation;
}

function translateRun(match: RegExpExecArray, nameLanguage: NameLanguage, language: Language): Segment[] {
  const { hangul, cjk, thai, latin, other } = match.groups ?? {};
  if (hangul) return translateKoreanRun(hangul, language);
  if (cjk) return (nameLanguage === 'zh' ? translateChineseRun : translateJapaneseRun)(cjk, language);
  if (thai) return translateThaiRun(thai, language);
  if (other) return translateOtherRun(other, language);
  if (latin && nameLanguage === 'latin' && language !== 'en') return translateLatinRun(latin, language);
  return [{ kind: latin ? 'word' : 'literal', text: match[0] }];
}

/** A chain's name can mix scripts and contain punctuation (CoCo壱番屋), so it is matched across runs. */
function matchChain(runs: RegExpExecArray[], language: Language): { segments: Segment[]; runCount: number } {
  for (let runCount = Math.min(runs.length, MAX_CHAIN_RUN_COUNT); runCount > 0; runCount--) {
    const spelling = runs
      .slice(0, runCount)
      .map(([text]) => text)
      .join('');
    const term = spelling.endsWith(' ') ? undefined : getLexicon().otherTerms.get(getTermKey(spelling));
    if (term?.kind === 'chain' && term[language])
      return { segments: [{ kind: 'chain', text: term[language] }], runCount };
  }
  return { segments: [], runCount: 0 };
}

/** Translates by rules, with no network. Returns `name` when it is already in `language`. */
export function translateByRules(name: string, language: Language, countryCode?: string): string {
  if (isNameInLanguage(name, language, countryCode)) return name;
  const nameLanguage = detectNameLanguage(name, countryCode);
  const isKorean = nameLanguage === 'ko' || (nameLanguage === 'zh' && countryCode === 'KR');
  const text = isKorean ? readHanCharacters(cleanName(name), 'ko') : cleanName(name);
  if (isKorean && language === 'ko') return text;
  const latinName = nameLanguage === 'zh' || nameLanguage === 'other' ? findLatinName(text) : undefined;
  if (latinName) return translateByRules(latinName, language);

  const runs = [...text.matchAll(RUN)];
  const chain = matchChain(runs, language);
  const segments = runs.slice(chain.runCount).flatMap((run) => translateRun(run, nameLanguage, language));
  return removeRepetition(formatName([...chain.segments, ...segments], language)) || name;
}

export const builtInTranslator: Translator = {
  preferredOrigin: 'rules',
  translate: (name, language, countryCode) =>
    Promise.resolve({ text: translateByRules(name, language, countryCode), origin: 'rules' }),
};
