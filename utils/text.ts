/** The server's length limits count Unicode code points, not UTF-16 code units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Joins the non-empty parts of a metadata line, such as "Noodles · 350 m · Seoul". */
export function joinMetadata(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
