export const CODE_LENGTH = 6;

/** The digits of typed or pasted text, which may be a sentence, hold spaces, or use full-width digits. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const completeCode = /(?:^|\D)(\d{6})(?!\d)/.exec(normalizedText)?.[1];
  return completeCode ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
