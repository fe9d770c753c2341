import { describe, expect, it } from 'vitest';
import { resolveDistrict } from './districts.js';

describe('resolveDistrict', () => {
  it('reads the gu from a Korean address', () => {
    const labels = resolveDistrict({ 'addr:full': '서울특별시 중구 세종대로 110' }, 'KR-11');

    expect(labels).toEqual({ en: 'Jung-gu', ko: '중구', ja: '中区' });
  });

  it('returns the city when a gu lies inside a provincial city', () => {
    const labels = resolveDistrict({ 'addr:city': '수원시', 'addr:district': '팔달구' }, 'KR-41');

    expect(labels).toEqual({ en: 'Suwon', ko: '수원시', ja: '水原市' });
  });

  it('tells namesakes apart by region', () => {
    expect(resolveDistrict({ 'addr:county': '고성군' }, 'KR-42')?.ja).toBe('高城郡');
    expect(resolveDistrict({ 'addr:county': '고성군' }, 'KR-48')?.ja).toBe('固城郡');
  });

  it('reads a Japanese municipality', () => {
    const labels = resolveDistrict({ 'is_in:city': '新宿区' }, 'JP-13');

    expect(labels).toEqual({ en: 'Shinjuku', ko: '신주쿠구', ja: '新宿区' });
  });

  it.each([
    ['안양시', 'KR-41', 'Anyang'],
    ['大阪市', 'JP-27', 'Osaka City'],
    ['勝浦市', 'JP-12', 'Katsuura'],
    ['庄内町', 'JP-06', 'Shonai'],
    ['中頭郡北谷町', 'JP-47', 'Chatan'],
    ['大和郡山市', 'JP-29', 'Yamatokoriyama'],
    ['茅ヶ崎市', 'JP-14', 'Chigasaki'],
    ['Quận Hoàn Kiếm', 'VN-HN', 'Hoan Kiem'],
  ])('gives %s its English name', (city, regionId, expectedName) => {
    expect(resolveDistrict({ 'addr:city': city }, regionId)?.en).toBe(expectedName);
  });

  it('returns null for a district of another region', () => {
    expect(resolveDistrict({ 'addr:district': '강남구' }, 'KR-26')).toBeNull();
  });

  it('returns null when the tags name no district', () => {
    expect(resolveDistrict({ 'addr:city': '서울특별시' }, 'KR-11')).toBeNull();
  });
});
