/** The share of the combined tags that both sets hold, from 0 to 1. Two empty sets give 0. */
export function computeJaccard(firstTagIds: readonly string[], secondTagIds: readonly string[]): number {
  const unionSize = new Set([...firstTagIds, ...secondTagIds]).size;
  if (unionSize === 0) return 0;
  return firstTagIds.filter((tagId) => secondTagIds.includes(tagId)).length / unionSize;
}
