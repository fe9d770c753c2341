/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a shard stays under Android's 2 MB for one entry. */
const SHARD_LENGTH = 500_000;

const isLowSurrogate = (codeUnit: number): boolean => codeUnit >= 0xdc00 && codeUnit <= 0xdfff;

/** Never splits a surrogate pair, whose halves would not survive storage as UTF-8. */
export function splitIntoShards(text: string): string[] {
  const shards = [];
  for (let start = 0; start < text.length;) {
    const end = start + SHARD_LENGTH + (isLowSurrogate(text.charCodeAt(start + SHARD_LENGTH)) ? 1 : 0);
    shards.push(text.slice(start, end));
    start = end;
  }
  return shards;
}

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}
