import { expect, it } from 'vitest';
import { convertHangulToKana } from '../src/modules/translation/readings/hangul-to-kana.js';
import { romanizeHangul } from '../src/modules/translation/readings/hangul.js';
import { romanizeJapanese } from '../src/modules/translation/readings/japanese.js';
import { convertKanaToHangul, romanizeKana } from '../src/modules/translation/readings/kana.js';
import { romanizeThai } from '../src/modules/translation/readings/thai.js';

it.each([
  ['종로', 'jongno'],
  ['신라', 'silla'],
  ['왕십리', 'wangsimni'],
  ['떡볶이', 'tteokbokki'],
  ['닭갈비', 'dakgalbi'],
  ['해돋이', 'haedoji'],
  ['좋은', 'joeun'],
  ['묵호', 'mukho'],
  ['상일', 'sangil'],
  ['중구 2가', 'junggu 2ga'],
])('romanises the Hangul %s as %s', (hangul, expected) => {
  expect(romanizeHangul(hangul)).toBe(expected);
});

it.each([
  ['とうきょう', 'tokyo'],
  ['ラーメン', 'ramen'],
  ['まっちゃ', 'matcha'],
  ['さっぽろ', 'sapporo'],
  ['フォー', 'fo'],
])('romanises the kana %s as %s', (kana, expected) => {
  expect(romanizeKana(kana)).toBe(expected);
});

it.each([
  ['渋谷', 'shibuya'],
  ['大阪', 'osaka'],
])('romanises the kanji %s as %s', (kanji, expected) => {
  expect(romanizeJapanese(kanji)).toBe(expected);
});

it.each([
  ['トウキョウ', '도쿄'],
  ['サッポロ', '삿포로'],
  ['しんじゅく', '신주쿠'],
  ['ツキジ', '쓰키지'],
])('spells %s in Hangul as %s', (kana, expected) => {
  expect(convertKanaToHangul(kana)).toBe(expected);
});

it.each([
  ['명동', 'ミョンドン'],
  ['부산', 'プサン'],
  ['떡볶이', 'トッポッキ'],
  ['광주', 'クァンジュ'],
])('spells %s in katakana as %s', (hangul, expected) => {
  expect(convertHangulToKana(hangul)).toBe(expected);
});

it.each([
  ['เชียงใหม่', 'chiangmai'],
  ['ข้าว', 'khao'],
  ['เนื้อ', 'nuea'],
  ['ครัว', 'khrua'],
  ['ส้มตำ', 'somtam'],
  ['อร่อย', 'aroi'],
])('romanises the Thai %s as %s', (thai, expected) => {
  expect(romanizeThai(thai)).toBe(expected);
});
