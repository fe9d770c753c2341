import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../src/language.js';
import { isNameInLanguage, translateByRules } from '../src/modules/translation/index.js';

describe('Korean names in English', () => {
  it.each([
    ['marks a main branch', '명동칼국수 본점', 'Myeongdong Kalguksu (Main Branch)'],
    ['finds a branch with no space before it', '스타벅스강남역점', 'Starbucks (Gangnam Station Branch)'],
    ['finds a branch in parentheses', '소나무집(강남점)', 'Sonamujip (Gangnam Branch)'],
    [
      'keeps a number that belongs to a chain',
      '홍콩반점0410강남역점',
      'Hong Kong Banjeom 0410 (Gangnam Station Branch)',
    ],
    ['does not repeat a name in two scripts', '비건 키친(Vegan Kitchen)', 'Vegan Kitchen'],
    ['numbers a branch', '네네치킨 2호점', 'Nene Chicken (Branch 2)'],
    ['does not take 반점 for a branch', '광주반점', 'Gwangju Chinese Restaurant'],
    ['does not take a branch in Gwangju for a pub', '네네치킨광주점', 'Nene Chicken (Gwangju Branch)'],
    ['restores loanwords', '골든빌리지', 'Golden Village'],
    ['restores a misspelled loanword', '쥬스하우스', 'Juice House'],
    ['tells l from r in a loanword', '컬렉션', 'Collection'],
    ['restores a plural', '피자캡틴즈', 'Pizza Captains'],
    ['keeps a native word that resembles a rare loanword', '까치네', 'Kkachine'],
    ['finds a branch after the suffix 동', '미콩커피대흥동점', 'Mikong Coffee (Daeheungdong Branch)'],
    ['restores an initialism', '에스엠푸드', 'SM Food'],
    ['breaks native words', '고향손칼국수', 'Gohyang Son Kalguksu'],
    ['keeps a given name whole', '금순네식당', 'Geumsunne Restaurant'],
    ['keeps a native word that sounds like an English one', '다우리식당', 'Dauri Restaurant'],
    ['reads a Korean dish as Korean', '명동교자', 'Myeongdong Gyoja'],
    ['reads Han characters as Korean', '김家네', 'Gimgane'],
    ['drops the legal form', '(주)바다식당', 'Bada Restaurant'],
    ['reads decomposed Hangul', '김밥'.normalize('NFD'), 'Gimbap'],
  ])('%s', (_description, name, expected) => {
    expect(translateByRules(name, 'en')).toBe(expected);
  });
});

describe('Japanese names in English', () => {
  it.each([
    ['restores a loanword', 'キャンディー', 'Candy'],
    ['splits a compound of loanwords', 'ゴールデンバーガー', 'Golden Burger'],
    ['finds no loanword inside an unknown word', 'トマリギ', 'Tomarigi'],
    ['marks a branch', '一蘭 渋谷店', 'Ichiran (Shibuya Branch)'],
    ['finds a branch with no space before it', '東京ラーメン渋谷店', 'Tokyo Ramen (Shibuya Branch)'],
    [
      'keeps the name after a leading dish out of the branch',
      '麺屋たけし本店',
      'Menya Takeshi (Main Branch)',
    ],
    ['does not take a kind of shop for a branch', 'たばこ店', 'Tabako Shop'],
    ['matches a chain that mixes scripts', 'CoCo壱番屋 新宿店', 'CoCo Ichibanya (Shinjuku Branch)'],
    ['finds no chain inside a family name', '小松屋', 'Komatsuya'],
    ['separates a particle', '季節の味', 'Kisetsu no Aji'],
    ['reads the variant form of a kanji', '髙橋', 'Takahashi'],
    ['reads a kanji that the tokenizer lacks', '鑫鑫', 'Kinkin'],
    ['reads half-width katakana', 'ﾗｰﾒﾝ', 'Ramen'],
  ])('%s', (_description, name, expected) => {
    expect(translateByRules(name, 'en')).toBe(expected);
  });
});

describe('other directions', () => {
  it.each([
    ['명동칼국수 본점', 'ja', '明洞カルグクス 本店'],
    ['스타벅스 강남역점', 'ja', 'スターバックス 江南駅店'],
    ['東京ラーメン渋谷店', 'ko', '도쿄 라멘 시부야점'],
    ['サニーキッチン', 'ko', '서니 키친'],
    ['コメダ珈琲', 'ko', '코메다 커피'],
    ['お好み焼きともんじゃ', 'ko', '오코노미야키토 몬자'],
    ['New York Bar', 'ko', '뉴욕 바'],
    ['Blue Garden Coffee', 'ko', '블루 가든 커피'],
    ['Blue Garden Coffee', 'ja', 'ブルー・ガーデン・コーヒー'],
    ["McDonald's", 'ko', '맥도날드'],
    ['Warung Sari', 'ja', 'ワルン・サリ'],
    ['JJ Kitchen', 'ko', 'JJ 키친'],
    ['ร้านอิ่มอร่อย', 'en', 'Im Aroi'],
    ['Пельмени', 'ko', '펠메니'],
  ])('translates %s into %s as %s', (name, language, expected) => {
    expect(translateByRules(name, language)).toBe(expected);
  });

  it('keeps a Latin-script name for readers of English', () => {
    expect(translateByRules('Bún đậu Cô Ba', 'en')).toBe('Bún đậu Cô Ba');
  });

  it("prefers the owner's Latin-script name on a bilingual sign", () => {
    expect(translateByRules('金龙海鲜 Golden Dragon Seafood', 'en', 'MY')).toBe('Golden Dragon Seafood');
  });
});

describe('a name with only Han characters', () => {
  it.each([
    ['JP', 'Fuji Hanten'],
    ['MY', 'Fushi Restaurant'],
    ['KR', 'Busa Chinese Restaurant'],
  ])('is read in the language of %s', (countryCode, expected) => {
    expect(translateByRules('富士飯店', 'en', countryCode)).toBe(expected);
  });

  it('needs no translation for a reader of Japanese only in Japan', () => {
    expect(['JP', 'MY'].map((countryCode) => isNameInLanguage('富士飯店', 'ja', countryCode))).toEqual([
      true,
      false,
    ]);
  });
});

describe('any input', () => {
  const character = fc.oneof(
    fc.constantFrom(..."가점본집네스ㄱ店本々ーッンの〜・ร้าเำ่ abcQ1-()&.'ゝ𠮷🍜"),
    fc.integer({ min: 0x20, max: 0xffff }).map((code) => String.fromCharCode(code)),
  );
  const name = fc.string({ unit: character, minLength: 1, maxLength: 40 });

  it('yields a translation that is not empty and names no missing value', () => {
    fc.assert(
      fc.property(
        name,
        fc.constantFrom(...LANGUAGES),
        fc.constantFrom('KR', 'JP', 'TH'),
        (text, language, countryCode) => {
          expect(translateByRules(text, language, countryCode)).toMatch(
            /^(?!.*(undefined|NaN|function|object)).+/s,
          );
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });

  it('treats the name of an object property as a word', () => {
    expect(translateByRules('constructor 식당', 'en')).toBe('constructor Restaurant');
  });
});
