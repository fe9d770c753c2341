import type { Language } from '../../../language.js';
import { modernizeKanji, tokenizeJapanese, type JapaneseToken } from '../readings/japanese.js';
import { convertKanaToHangul, romanizeKana } from '../readings/kana.js';
import { groupJapaneseWords, SUFFIX_READINGS, type JapaneseWord } from './japanese-words.js';
import { findTerm, getLexicon, pluralizeLoanword, type Loanword, type Term } from './lexicon.js';
import { getKatakanaKey } from './loanword-keys.js';
import { capitalizeWord, findCheapestSplit, type Segment } from './segmentation.js';

/** A break inside a run of kana is costly, so that a short word is not found inside an unknown one. */
const COST = {
  term: 0.5,
  wholeLoanword: 1,
  article: 4,
  commonLoanword: 3,
  otherLoanword: 5,
  shortLoanwordPenalty: 2,
  unknownWord: 0.1,
  unknownCharacter: 2,
  breakInWord: 5,
  breakInHiragana: 4,
};
const KATAKANA = /^[ァ-ヶー]+$/;
const HIRAGANA = /^[ぁ-ゖ]+$/;
const NON_INITIAL_KANA = /[ァィゥェォャュョッンーぁぃぅぇぉゃゅょっん]/;

interface Match {
  cost: number;
  term?: Term;
}

type PositionedToken = JapaneseToken & { start: number; end: number };

/** Only kanji need the tokenizer. A run of katakana is one token, whatever the dictionary makes of it. */
function tokenizeRun(run: string): PositionedToken[] {
  const tokens: PositionedToken[] = [];
  const sourceTokens = /\p{Script=Han}/u.test(run)
    ? tokenizeJapanese(run)
    : (run.match(/[ァ-ヶー]+|[^ァ-ヶ]+/g) ?? []).map((surface) => ({ surface, partOfSpeech: '名詞' }));
  for (const token of sourceTokens) {
    const last = tokens.at(-1);
    const start = last?.end ?? 0;
    const end = start + token.surface.length;
    if (last && KATAKANA.test(last.surface + token.surface))
      Object.assign(last, { surface: run.slice(last.start, end), end });
    else tokens.push({ ...token, start, end });
  }
  return tokens;
}

function sliceTokens(tokens: PositionedToken[], start: number, end: number): JapaneseToken[] {
  return tokens
    .filter((token) => token.end > start && token.start < end)
    .map((token) => {
      const surface = token.surface.slice(Math.max(0, start - token.start), end - token.start);
      return surface === token.surface ? token : { surface, partOfSpeech: token.partOfSpeech };
    });
}

/** Also finds a plural or possessive, which EDICT does not list: フレンズ, ベイカーズ. */
function findLoanword(katakana: string): Loanword | undefined {
  const { loanwordsByKatakana } = getLexicon();
  const loanword = loanwordsByKatakana.get(getKatakanaKey(katakana));
  if (loanword || katakana.length < 4 || !katakana.endsWith('ズ')) return loanword;
  const stem = loanwordsByKatakana.get(getKatakanaKey(katakana.slice(0, -1)));
  return stem && pluralizeLoanword(stem);
}

/** A branch marker ends a name. A short chain name begins one: 小松屋 is not a branch of 松屋. */
function isTermAllowed({ kind }: Term, start: number, end: number, run: string): boolean {
  if (kind === 'branch') return end === run.length && run[start - 1] !== 'の';
  return kind !== 'chain' || start === 0 || end - start > 3;
}

function splitRun(run: string, tokens: PositionedToken[], language: Language) {
  const { japaneseTerms } = getLexicon();
  const isInside = (pattern: RegExp, index: number) =>
    index > 0 && index < run.length && pattern.test(run.slice(index - 1, index + 1));
  const isInsideKanjiWord = (index: number) =>
    tokens.some(
      ({ start, end, surface, reading }) =>
        start < index && index < end && reading && /\p{Script=Han}/u.test(surface),
    );
  const breakCosts = Array.from({ length: run.length + 1 }, (_, index) => {
    if (isInside(KATAKANA, index) || isInsideKanjiWord(index)) return COST.breakInWord;
    return isInside(HIRAGANA, index) ? COST.breakInHiragana : 0;
  });

  function matchLoanword(text: string, isWhole: boolean): Match | undefined {
    const loanword = KATAKANA.test(text) ? findLoanword(text) : undefined;
    if (!loanword || (text.length < 3 && !loanword.isCommon)) return undefined;
    const term: Term = { ...loanword, kind: 'word', en: capitalizeWord(loanword.en) };
    if (isWhole) return { term, cost: COST.wholeLoanword };
    const penalty = Math.max(0, 4 - text.length) * COST.shortLoanwordPenalty;
    return {
      term,
      cost: loanword.isCommon ? COST.commonLoanword + penalty / 2 : COST.otherLoanword + penalty,
    };
  }

  function findMatch(start: number, end: number): Match {
    const text = run.slice(start, end);
    const isWhole = !isInside(KATAKANA, start) && !isInside(KATAKANA, end);
    const edgeCost = (breakCosts[start] ?? 0) + (breakCosts[end] ?? 0);
    const unknown = { cost: COST.unknownWord + COST.unknownCharacter * text.length + edgeCost };
    if (NON_INITIAL_KANA.test(run.charAt(end))) return unknown;
    const term = findTerm(japaneseTerms, text, language);
    if (term?.kind === 'word' && text.length < 3 && KATAKANA.test(text)) {
      // A single katakana between kanji or hiragana (三ツ矢) is no article.
      if (start === 0 && (end === run.length || !isWhole))
        return { term, cost: isWhole ? COST.term : COST.article };
    } else if (term && isTermAllowed(term, start, end, run)) {
      return { term, cost: COST.term };
    }
    const loanword = matchLoanword(text, isWhole);
    return loanword && loanword.cost < unknown.cost ? loanword : unknown;
  }

  return findCheapestSplit(run.length, findMatch);
}

function renderWord(word: JapaneseWord, kind: Term['kind'], language: Language): Segment {
  const { readings, isParticle, isKatakana } = word;
  if (language === 'ko') {
    return {
      kind,
      text: convertKanaToHangul(readings.join(''), { isNativeWord: !isParticle && !isKatakana }),
      isSuffix: isParticle,
    };
  }
  const latin = readings.map(romanizeKana).join('');
  return { kind, text: isParticle ? latin : capitalizeWord(latin) };
}

/** Translates a run of kanji and kana. */
export function translateJapaneseRun(sourceRun: string, language: Language): Segment[] {
  const run = modernizeKanji(sourceRun);
  const tokens = tokenizeRun(run);
  return splitRun(run, tokens, language).flatMap(({ start, end, term }): Segment[] => {
    if (term?.[language]) return [{ kind: term.kind, text: term[language] }];
    const suffixReading = start > 0 ? SUFFIX_READINGS[run.slice(start, end)] : undefined;
    if (suffixReading) {
      const text =
        language === 'ko'
          ? convertKanaToHangul(suffixReading, { isNativeWord: false })
          : `-${romanizeKana(suffixReading)}`;
      return [{ kind: 'word', text, isSuffix: true }];
    }
    const words = groupJapaneseWords(sliceTokens(tokens, start, end), start === 0, end === run.length);
    return words.map((word) => renderWord(word, term?.kind ?? 'word', language));
  });
}
