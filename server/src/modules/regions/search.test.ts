import { describe, expect, it } from 'vitest';
import { searchRegions } from './search.js';

describe('searchRegions', () => {
  it.each([
    ['seoul', 'KR-11'],
    ['서울특별시', 'KR-11'],
    ['そうる', 'KR-11'],
    ['서우', 'KR-11'],
    ['도쿄', 'JP-13'],
    ['京都', 'JP-26'],
    ['Tokyo, Japan', 'JP-13'],
    ['Nagoya', 'JP-23'],
    ['수원', 'KR-41'],
    ['dong nai', 'VN-39'],
    ['saigon', 'VN-SG'],
    ['Manila', 'PH-00'],
    ['シンガポール', 'SG'],
    ['베를린', 'DE-BE'],
  ])('ranks the right region first for %s', (query, expectedId) => {
    expect(searchRegions(query, 'en')[0]?.id).toBe(expectedId);
  });

  it.each(['Japan', '일본', '日本'])('lists the prefectures, Tokyo first, for %s', (query) => {
    const regions = searchRegions(query, 'en');

    expect(regions[0]?.id).toBe('JP-13');
    expect(regions.filter(({ countryCode }) => countryCode === 'JP')).toHaveLength(47);
  });

  it('knows the everyday name of a country', () => {
    expect(searchRegions('한국', 'ko')[0]?.id).toBe('KR-11');
  });

  it('finds nothing for punctuation alone', () => {
    expect(searchRegions('%', 'en')).toEqual([]);
  });
});
