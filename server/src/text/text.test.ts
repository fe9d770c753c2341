import { describe, expect, it } from 'vitest';
import { convertToKeystrokes } from './hangul.js';
import { normalizeText } from './normalize.js';
import { buildPhoneticKey } from './phonetic-key.js';

describe('normalizeText', () => {
  it.each([
    ['Bún Đậu', 'bun dau'],
    ['ﾗｰﾒﾝ', 'らーめん'],
    ['김밥'.normalize('NFD'), '김밥'],
    ['ＭcDonald’s  (Main)', 'mcdonalds main'],
    ['パン', 'ぱん'],
    ['ข้าวซอย', 'ข้าวซอย'],
  ])('turns %s into %s', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('buildPhoneticKey', () => {
  it.each([
    ['myeongdong gyoja', 'myungdong kyoja'],
    ['myeongdonggyoja', 'myondongyoza'],
    ['tteokbokki', 'ddukbokki'],
    ['jongno', 'chongno'],
    ['shimbashi', 'sinbasi'],
    ['osho', 'ohsho'],
  ])('gives %s and %s one key', (first, second) => {
    expect(buildPhoneticKey(first)).toBe(buildPhoneticKey(second));
  });

  it('keeps ramen and ramyeon apart', () => {
    expect(buildPhoneticKey('ramen')).not.toBe(buildPhoneticKey('ramyeon'));
  });
});

describe('convertToKeystrokes', () => {
  it.each([
    ['교ㅈ', '교자'],
    ['굦', '교자'],
    ['고', '관'],
    ['달', '닭'],
  ])('makes %s a prefix of %s', (typed, finished) => {
    expect(convertToKeystrokes(finished).startsWith(convertToKeystrokes(normalizeText(typed)))).toBe(true);
  });
});
