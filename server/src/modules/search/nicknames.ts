import { z } from 'zod';
import { readDataTable } from '../../data-files.js';
import { toTermKey } from './term-matcher.js';

const rowSchema = z.object({ name: z.string(), nicknames: z.string() });

const namesByNicknameKey = new Map(
  readDataTable('chain-nicknames.tsv', rowSchema).flatMap(({ name, nicknames }) =>
    nicknames.split('|').map((nickname) => [toTermKey(nickname), name] as const),
  ),
);

/** Replaces the one of `unknownWords` that is a chain's nickname: 渋谷のスタバ → 渋谷のスターバックス. */
export function expandNickname(query: string, unknownWords: string[]): string | undefined {
  const [word = '', ...otherWords] = unknownWords;
  const name = namesByNicknameKey.get(toTermKey(word));
  // Beside another unknown word, it is part of a different name.
  if (!name || otherWords.length > 0) return undefined;
  return query.normalize('NFKC').toLowerCase().replace(word, name);
}
