import type { Translator } from '../../src/modules/translation/index.js';

/** Returns "[ko] name" and records each call, so that a test can count translations. */
export class FakeTranslator implements Translator {
  readonly preferredOrigin = 'model';
  readonly calls: { name: string; language: string }[] = [];

  translate: Translator['translate'] = (name, language) => {
    this.calls.push({ name, language });
    return Promise.resolve({ text: `[${language}] ${name}`, origin: 'model' });
  };
}
