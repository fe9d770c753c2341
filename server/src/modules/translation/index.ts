import type { Logger } from 'pino';
import { builtInTranslator, translateByRules } from './built-in.js';
import { createModelClient, type ModelConfig } from './model-client.js';
import { createModelTranslator } from './model-translator.js';
import { readHanCharacters } from './readings/han.js';
import type { Translator } from './types.js';

export { builtInTranslator, translateByRules } from './built-in.js';
export { romanizeHangul } from './readings/hangul.js';
export { romanizeJapanese } from './readings/japanese.js';
export { isEnglishWord } from './rules/lexicon.js';
export { isNameInLanguage } from './scripts.js';
export type { Translator } from './types.js';

/** Returns the built-in translator when `modelConfig` is undefined. */
export function createTranslator(
  modelConfig: ModelConfig | undefined,
  logger: Pick<Logger, 'warn'>,
): Translator {
  // Loading the tables and the tokenizer blocks for about a second, which must not fall on the first request.
  translateByRules('渋谷', 'en');
  readHanCharacters('明洞', 'ko');
  return modelConfig ? createModelTranslator(createModelClient(modelConfig, logger)) : builtInTranslator;
}
