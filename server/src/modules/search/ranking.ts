import { normalizeText, removeSpaces } from '../../text/normalize.js';
import { getOriginalName, listNames } from './document.js';
import { QUALITY } from './name-matcher.js';
import type { Match } from './retrieval.js';
import { MAX_RESULT_COUNT } from './scopes.js';

export interface RankedMatch extends Match {
  score: number;
}

/** Within this distance, a place is one that the user can go to today. */
const LOCAL_DISTANCE_M = 50_000;
const DISTANCE_WEIGHT = 0.06;
const DISTANCE_SCALE_M = 300;
const POST_WEIGHT = 0.015;
const SEED_BONUS = 0.04;
/** Above any partial match next door, and below a branch of the same shop nearby. */
const EXACT_NAME_MIN_SCORE = 0.76;
const PROMOTED_EXACT_NAME_COUNT = 2;
const LEADING_BRANCH_COUNT = 2;
/** As much as about three times the distance. */
const REPEATED_BRANCH_PENALTY = 0.06;
const MIN_CHAIN_NAME_LENGTH = 3;
/** Normalisation removes `&`, which other branches of the same chain spell out. */
const SPELLED_AMPERSAND = /(?<=..)(?: and |[앤엔]드?|あんど)(?=..)/;

export function isLocal({ distanceM }: Match): boolean {
  return distanceM <= LOCAL_DISTANCE_M;
}

/** Ten times the distance costs 0.14: about one step of `QUALITY`. */
function computeScore({ quality, distanceM, postCount, isSeed }: Match): number {
  const popularity = POST_WEIGHT * Math.log1p(postCount) + (isSeed ? SEED_BONUS : 0);
  return quality + popularity - DISTANCE_WEIGHT * Math.log1p(distanceM / DISTANCE_SCALE_M);
}

export function compareRanks(
  first: { score: number; id: string },
  second: { score: number; id: string },
): number {
  return second.score - first.score || Number(first.id > second.id) - Number(first.id < second.id);
}

/** Best first, each place once. */
export function rankMatches(matches: Match[]): RankedMatch[] {
  const seenIds = new Set<string>();
  return matches
    .map((match) => ({ ...match, score: computeScore(match) }))
    .sort(compareRanks)
    .filter(({ id }) => !seenIds.has(id) && seenIds.add(id))
    .slice(0, MAX_RESULT_COUNT);
}

/** A Korean name runs into its branch with no space (본죽앤비빔밥명동), so only its first five syllables count. */
function getChainName(match: Match): string {
  const name = removeSpaces(getOriginalName(match).replace(SPELLED_AMPERSAND, ''));
  return name.replace(/(?<=^[가-힣]{5}).+/, '');
}

/** Lowers the branches of a chain after its best two, so that one chain does not fill the list of a dish. */
export function spreadChains(matches: RankedMatch[]): RankedMatch[] {
  const names = matches.map(getChainName);
  const isSameChain = (first: string, second: string) =>
    Math.min(first.length, second.length) >= MIN_CHAIN_NAME_LENGTH &&
    (first.startsWith(second) || second.startsWith(first));
  return matches
    .map((match, index) => {
      const betterBranches = names.slice(0, index).filter((name) => isSameChain(name, names[index] ?? ''));
      return betterBranches.length < LEADING_BRANCH_COUNT
        ? match
        : { ...match, score: match.score - REPEATED_BRANCH_PENALTY };
    })
    .sort(compareRanks);
}

/** Some shop somewhere is named 스타 or `sta`, but whoever types it is more likely halfway through a name. */
function isShortText(text: string): boolean {
  return /^(?:[가-힣]{1,2}|[^\p{sc=Han}가-힣]{1,3}|.)$/u.test(normalizeText(text));
}

/** One branch of 一蘭 has the translation 이치란. The others, which only sound like it, match as exactly. */
function shareExactQuality(matches: Match[]): Match[] {
  const exactNames = new Set(matches.filter(({ quality }) => quality === QUALITY.exact).flatMap(listNames));
  return matches.map((match) =>
    match.quality === QUALITY.sameSound && exactNames.has(getOriginalName(match))
      ? { ...match, quality: QUALITY.exact }
      : match,
  );
}

/** As `rankMatches`, except that the best few names that equal `text` outrank partial matches at any distance. */
export function rankNameMatches(text: string, nameMatches: Match[]): RankedMatch[] {
  const matches = shareExactQuality(nameMatches);
  const maxQuality = isShortText(text) ? QUALITY.wholeWords : QUALITY.exact;
  // ブルーボトル in Tokyo means Blue Bottle Coffee there, not 블루바틀 in Seoul.
  const hasLocalShop = matches.some((match) => isLocal(match) && match.quality >= QUALITY.qualifiedSound);
  const isExact = (match: Match) =>
    (match.quality === QUALITY.exact || match.quality === QUALITY.sameSound) &&
    (isLocal(match) || !hasLocalShop);
  const promoted = rankMatches(matches.filter(isExact))
    .slice(0, isShortText(text) ? 1 : PROMOTED_EXACT_NAME_COUNT)
    // The fraction of the score keeps their order.
    .map((match) => ({ ...match, score: Math.max(match.score, EXACT_NAME_MIN_SCORE + match.score / 100) }));
  const others = rankMatches(
    matches.map((match) => (match.quality > maxQuality ? { ...match, quality: maxQuality } : match)),
  ).filter(({ id }) => !promoted.some((match) => match.id === id));
  return [...promoted, ...others].sort(compareRanks).slice(0, MAX_RESULT_COUNT);
}
