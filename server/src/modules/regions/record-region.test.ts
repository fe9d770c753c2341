import { describe, expect, it } from 'vitest';
import { resolveRegion } from './record-region.js';

const SEOUL = [37.5636, 126.985] as const;
const TOKYO = [35.69, 139.7] as const;

describe('resolveRegion', () => {
  it('uses the position when the tags name no province', () => {
    expect(resolveRegion({}, ...SEOUL).id).toBe('KR-11');
  });

  it('prefers the province of a Korean address to the boundary', () => {
    expect(resolveRegion({ 'addr:full': '경기도 과천시 중앙로 1' }, ...SEOUL).id).toBe('KR-41');
  });

  it('prefers a province tag to the boundary', () => {
    expect(resolveRegion({ 'is_in:province': '神奈川県' }, ...TOKYO).id).toBe('JP-14');
  });

  it('ignores a distant province of the same name', () => {
    expect(resolveRegion({ 'addr:state': 'Aurora' }, 39.73, -104.83).id).toBe('US-CO');
  });

  it('does not take a street for a province', () => {
    expect(resolveRegion({ 'addr:full': 'Quezon Avenue 12' }, 14.63, 121.02).id).toBe('PH-00');
  });

  it.each([
    ['전남광주통합특별시 광산구 상무대로 1', 'KR-29'],
    ['전남광주통합특별시 나주시 중앙로 1', 'KR-46'],
  ])('tells Gwangju from South Jeolla in %s', (address, expectedId) => {
    expect(resolveRegion({ 'addr:full': address }, 35.1, 126.8).id).toBe(expectedId);
  });
});
