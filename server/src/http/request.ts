import type { Request } from 'express';
import { type Language, LANGUAGES, languageSchema } from '../language.js';

export function getLanguage(request: Request): Language {
  return languageSchema.safeParse(request.acceptsLanguages(...LANGUAGES)).data ?? 'en';
}

export function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
