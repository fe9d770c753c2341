import type { Language } from '../../../language.js';
import { convertHangulToKana } from '../readings/hangul-to-kana.js';
import { romanizeHangul } from '../readings/hangul.js';
import { findTerm, getLexicon, pluralizeLoanword, type Loanword, type Term } from './lexicon.js';
import { getHangulKey, hasForeignSyllable } from './loanword-keys.js';
import { capitalizeWord, findCheapestSplit, type Segment } from './segmentation.js';

/** A known word splits an unknown text when its cost is below `unknownSyllable` times its length. */
const COST = {
  term: 1,
  city: 2,
  particle: 2.9,
  familyName: 3,
  longCommonLoanword: 4,
  initialism: 4.5,
  foreignLoanword: 5.2,
  noun: 5.3,
  nativeLookingLoanword: 5.6,
  ambiguousTerm: 6,
  strandedSyllable: 8.5,
  doubtfulLoanword: 9,
  closedUnknownWord: -0.5,
  unknownWord: 4,
  unknownSyllable: 3,
};
const PARTICLES = '의네집와과랑동';
const SUFFIXES = `${PARTICLES}가각골관당대댁로방옥원장점정촌탕찜밥면전국회에이은는을를도애역`;
/** Loanwords of one syllable that also occur inside other words. */
const AMBIGUOUS_TERM = /^[더바티드르빈탑투힐잇킹룸뉴]$/;
const PREFIXES = '왕손생참통돌불물찰햇소닭';
/** "The Kims'" or "Suni's": 김가네, 박씨네, 순이네. */
const FAMILY_NAME = /^(.[가씨]|..?이)네$/;
// prettier-ignore
const LETTERS: Record<string, string> = {
  에이치: 'H', 에이: 'A', 비: 'B', 씨: 'C', 디: 'D', 에프: 'F', 지: 'G', 아이: 'I', 제이: 'J', 케이: 'K', 엘: 'L', 엠: 'M',
  엔: 'N', 오: 'O', 피: 'P', 큐: 'Q', 알: 'R', 에스: 'S', 티: 'T', 유: 'U', 브이: 'V', 더블유: 'W', 엑스: 'X', 와이: 'Y',
  제트: 'Z', 이: 'E', 앤: '&',
};
const LETTER = new RegExp(Object.keys(LETTERS).join('|'), 'g');
const INITIALISM = new RegExp(`^(?!앤|이)(?:${LETTER.source})+(?<!앤)$`);
const UNAMBIGUOUS_LETTER = /에이|에프|제이|케이|에스|브이|더블유|엑스|와이|엠|큐|디|티/;

/** The English for a particle after a translated word, where its reading would look odd. */
const PARTICLE_TRANSLATIONS: Record<string, string> = { 집: 'House', 와: '&', 과: '&', 랑: '&' };

const UNLISTED_PLACE: Term = { kind: 'place', en: '', ko: '', ja: '' };

interface Match {
  cost: number;
  /** Undefined for a native word, which is rendered by its reading. */
  term?: Term;
}

interface Word {
  hangul: string;
  term?: Term | undefined;
  isSuffix?: boolean;
}

function matchInitialism(hangul: string): Match | undefined {
  if (!INITIALISM.test(hangul) || !UNAMBIGUOUS_LETTER.test(hangul) || hangul.length < 2) return undefined;
  const letters = hangul.replace(LETTER, (name) => LETTERS[name] ?? name);
  const cost = hangul.length === 2 ? COST.doubtfulLoanword : COST.initialism;
  return { cost, term: { kind: 'word', en: letters, ko: '', ja: letters } };
}

/** Also finds a plural or possessive of a word that is long enough to be unambiguous: 캡틴즈, 트레이더스. */
function findLoanword(key: string): Loanword | undefined {
  const { loanwordsByHangul } = getLexicon();
  const loanword = loanwordsByHangul.get(key);
  if (loanword || !/..[스즈]$/.test(key)) return loanword;
  const stem = loanwordsByHangul.get(key.slice(0, -1));
  return stem && pluralizeLoanword(stem);
}

function matchLoanword(hangul: string, key: string): Match | undefined {
  const loanword = findLoanword(key);
  if (!loanword) return undefined;
  const term: Term = { ...loanword, kind: 'word', en: capitalizeWord(loanword.en) };
  const isForeign = hasForeignSyllable(hangul);
  const isLong = hangul.length > 2;
  if (loanword.isCommon && isLong) return { term, cost: COST.longCommonLoanword };
  if (isForeign && (loanword.isCommon || isLong)) return { term, cost: COST.foreignLoanword };
  if (loanword.isCommon) return { term, cost: COST.nativeLookingLoanword };
  return isForeign || hangul.length > 3 ? { term, cost: COST.doubtfulLoanword } : undefined;
}

function getUnknownCost(hangul: string): number {
  if (FAMILY_NAME.test(hangul)) return COST.familyName;
  if (hangul.length === 1 && !(SUFFIXES + PREFIXES).includes(hangul)) return COST.strandedSyllable;
  // These endings and particles close a word: 빛나는 밤, 정성을 담은.
  const isClosed = hangul.length > 2 && /[는을를의]$/.test(hangul);
  return (isClosed ? COST.closedUnknownWord : COST.unknownWord) + COST.unknownSyllable * hangul.length;
}

function splitRun(run: string, language: Language): Word[] {
  const { koreanTerms, koreanWords } = getLexicon();
  const runKey = getHangulKey(run);

  function findMatch(start: number, end: number): Match {
    const hangul = run.slice(start, end);
    const term = findTerm(koreanTerms, hangul, language);
    if (term?.kind === 'branch' && end === run.length) return { term, cost: COST.term };
    if (term && term.kind !== 'branch')
      return { term, cost: AMBIGUOUS_TERM.test(hangul) ? COST.ambiguousTerm : COST.term };
    if (start > 0 && hangul.length === 1 && PARTICLES.includes(hangul)) return { cost: COST.particle };
    const word = koreanWords.get(hangul);
    const matches = [
      word && { cost: COST[word.kind], ...(word.kind === 'city' && { term: UNLISTED_PLACE }) },
      matchLoanword(hangul, runKey.slice(start, end)),
      matchInitialism(hangul),
    ];
    return matches.reduce<Match>((best, match) => (match && match.cost < best.cost ? match : best), {
      cost: getUnknownCost(hangul),
    });
  }

  return findCheapestSplit(run.length, findMatch).map(({ start, end, term }) => ({
    hangul: run.slice(start, end),
    term,
  }));
}

/** The extended word keeps its kind, but the names of its term no longer apply. */
function extendWord(word: Word, hangul: string): Word {
  return { ...word, hangul, term: word.term && { ...word.term, ja: '' } };
}

/** Joins a leftover syllable to the native word beside it (금순 + 네), or marks it as a suffix of a term. */
function attachSyllables(words: Word[]): Word[] {
  const result: Word[] = [];
  let prefix = '';
  for (const [index, word] of words.entries()) {
    const previous = result.at(-1);
    const next = words[index + 1];
    const hangul = prefix + word.hangul;
    prefix = '';
    if (word.term || hangul.length > 1) {
      result.push(hangul === word.hangul ? word : extendWord(word, hangul));
    } else if (previous && !previous.term?.en && !(next && PREFIXES.includes(hangul))) {
      result[result.length - 1] = extendWord(previous, previous.hangul + hangul);
    } else if (next && !next.term?.en && !(previous && PARTICLES.includes(hangul))) {
      prefix = hangul;
    } else {
      result.push({ hangul, isSuffix: previous !== undefined && SUFFIXES.includes(hangul) });
    }
  }
  return result;
}

function renderWord({ hangul, term, isSuffix = false }: Word, language: Language, isLast: boolean): Segment {
  const kind = term?.kind ?? 'word';
  if (language === 'ja') return { kind, text: term?.ja || convertHangulToKana(hangul), isSuffix };
  if (term?.en) return { kind, text: term.en };
  const particle = isSuffix && (hangul === '집' || !isLast) ? PARTICLE_TRANSLATIONS[hangul] : undefined;
  if (particle) return { kind: 'food', text: particle };
  const latin = romanizeHangul(hangul);
  return { kind, text: isSuffix ? `-${latin}` : capitalizeWord(latin), isSuffix };
}

/** Translates a run of Hangul syllables. */
export function translateKoreanRun(run: string, language: Language): Segment[] {
  return attachSyllables(splitRun(run, language)).map((word, index, words) =>
    renderWord(word, language, index === words.length - 1),
  );
}
