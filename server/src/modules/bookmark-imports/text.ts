export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 300;

/** Text that PostgreSQL can store, in NFC and with Unix line endings. */
export function cleanText(text: string): string {
  return text.toWellFormed().replaceAll('\0', '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** At most `maxLength` code points. A cut is marked with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters = [...text.slice(0, 2 * maxLength + 1)];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
