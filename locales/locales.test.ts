import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';

const SOURCE_DIRECTORIES = ['app', 'components', 'api', 'hooks', 'stores', 'utils', 'constants', 'adapters'];

/** `[key, text]` pairs. Korean and Japanese have no `_one` form, so it is left out. */
function listMessages(tree, prefix = '') {
  return Object.entries(tree)
    .filter(([name]) => !name.endsWith('_one'))
    .flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[prefix + name.replace(/_other$/, ''), value]]
        : listMessages(value, `${prefix}${name}.`),
    );
}

function listPlaceholdersByKey(tree) {
  return Object.fromEntries(listMessages(tree).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]));
}

/** One pattern per key-like literal in the source. An interpolation matches any text. */
function listKeyPatterns() {
  const source = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
      .map((path) => readFileSync(join(directory, path), 'utf8')),
  ).join('\n');
  const literals = source.match(/(?<=['`])\w+\.(?:[\w.]|\$\{[^}]*\})+(?=['`])/g);
  return [...new Set(literals)].map((literal) => new RegExp(`^${literal.replace(/\$\{[^}]*\}/g, '.+')}$`));
}

it.each([
  ['Korean', ko],
  ['Japanese', ja],
])('has every English message in %s, with the same placeholders', (_name, messages) => {
  expect(listPlaceholdersByKey(messages)).toEqual(listPlaceholdersByKey(en));
});

it('has no message that the source does not use', () => {
  const patterns = listKeyPatterns();

  const unusedKeys = listMessages(en)
    .map(([key]) => key)
    .filter((key) => !patterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
