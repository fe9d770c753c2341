import { describe, expect, it } from 'vitest';
import { getTimeZone, getTimeZoneRules } from './service.js';

const NOW = new Date('2027-01-10T03:00:30.500Z');

describe('getTimeZone', () => {
  it.each([
    ['London', 51.5, -0.12, 0],
    ['Kathmandu', 27.7, 85.3, 345],
    ["St John's", 47.56, -52.71, -210],
    ['the open Pacific', 30, -150, -600],
  ])('gives the offset of %s', (_name, lat, lng, expectedOffset) => {
    expect(getTimeZone({ lat, lng }, NOW).utcOffsetMinutes).toBe(expectedOffset);
  });

  it('labels a zone in each language', () => {
    expect(getTimeZone({ lat: 40.71, lng: -74 }, NOW).labels).toEqual({
      en: 'New York time',
      ko: '뉴욕 시간',
      ja: 'ニューヨーク時間',
    });
  });
});

describe('getTimeZoneRules', () => {
  it('lists the exact daylight saving changes of the coming year', () => {
    expect(getTimeZoneRules({ lat: 52.52, lng: 13.405 }, NOW).transitions).toEqual([
      { at: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 120 },
      { at: '2027-10-31T01:00:00.000Z', utcOffsetMinutes: 60 },
    ]);
  });

  it('lists no change for Seoul', () => {
    expect(getTimeZoneRules({ lat: 37.56, lng: 126.98 }, NOW).transitions).toEqual([]);
  });
});
