import { type Expression, sql, type SqlBool } from 'kysely';
import { normalizeText, removeSpaces } from './normalize.js';

/** The value to store in a `search_name` column, which needs a GIN index on `list_short_substrings`. */
export function createSearchName(name: string): string {
  // A name of symbols alone normalises to nothing.
  return removeSpaces(normalizeText(name)) || name;
}

/** Whether the search name in `column` contains `text`, ignoring case, accents, spaces and kana type. */
export function matchesSearchName(column: string, text: string): Expression<SqlBool> {
  const searchName = createSearchName(text);
  return sql`(
    list_short_substrings(${sql.ref(column)}) @> list_short_substrings(${searchName})
    AND strpos(${sql.ref(column)}, ${searchName}) > 0
  )`;
}
