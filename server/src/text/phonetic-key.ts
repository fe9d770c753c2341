// Applied in order. Each rule removes a distinction on which romanisation systems disagree.
const FOLDING_RULES: readonly (readonly [RegExp, string])[] = [
  [/[^a-z0-9]/g, ''],
  [/c(?=[eiy])/g, 's'],
  [/t?ch|ts|z/g, 'j'],
  [/[cgq]/g, 'k'],
  [/x/g, 'ks'],
  [/d/g, 't'],
  [/[bfv]/g, 'p'],
  [/l/g, 'r'],
  [/(?<=[kpst])h/g, ''],
  [/nk+/g, 'n'],
  [/m(?=[mp])/g, 'n'],
  [/(?<=[js])y(?=[aeou])/g, ''],
  [/ae/g, 'e'],
  [/ee|y/g, 'i'],
  [/e[ou]|[ow]/g, 'u'],
  [/(?<=[aeiu])h(?![aeiu])/g, ''],
  [/([a-z])\1+/g, '$1'],
];

/**
 * A key that the common romanisations of one name share: `Myeongdong Gyoja`, `Myungdong Kyoja` and
 * `myondongyoza` all give `miuntuniuja`. `romanizedText` is lower case; other scripts are dropped.
 */
export function buildPhoneticKey(romanizedText: string): string {
  return FOLDING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    romanizedText,
  );
}
