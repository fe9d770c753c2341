/** A token, or a combination of tokens that a document must have. */
export type TokenQuery = string | { operator: '&' | '|'; operands: readonly TokenQuery[] };

export function requireAll(operands: readonly TokenQuery[]): TokenQuery {
  return { operator: '&', operands };
}

export function requireAny(operands: readonly TokenQuery[]): TokenQuery {
  return { operator: '|', operands: [...new Set(operands)] };
}

/** Whether any one of its tokens satisfies `query`. */
export function isDisjunction(query: TokenQuery): boolean {
  if (typeof query === 'string') return true;
  return (query.operator === '|' || query.operands.length === 1) && query.operands.every(isDisjunction);
}

/** Tokens derive from normalised text, which has no quote or backslash to escape. */
export function formatTsquery(query: TokenQuery): string {
  if (typeof query === 'string') return `'${query}'`;
  return `(${query.operands.map(formatTsquery).join(` ${query.operator} `)})`;
}

/** PostgreSQL removes the repeated tokens. */
export function formatTsvector(tokenLists: readonly string[][]): string {
  return tokenLists
    .filter((tokens) => tokens.length > 0)
    .map((tokens) => `'${tokens.join("' '")}'`)
    .join(' ');
}
