import { convertToInstant, formatZonedDateTime, formatZonedTime } from './zonedTime';

const SEOUL = { labels: { en: 'Seoul time', ko: '대한민국 시간', ja: '韓国時間' }, utcOffsetMinutes: 540 };
const BERLIN = {
  labels: { en: 'Berlin time', ko: '독일 시간', ja: 'ドイツ時間' },
  utcOffsetMinutes: 60,
  transitions: [
    { at: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 120 },
    { at: '2027-10-31T01:00:00.000Z', utcOffsetMinutes: 60 },
  ],
};

function setPhoneOffset(utcOffsetMinutes) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-utcOffsetMinutes);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('convertToInstant', () => {
  it.each([
    ['before daylight saving', '2027-03-27', '19:00', '2027-03-27T18:00:00.000Z'],
    ['during daylight saving', '2027-03-28', '19:00', '2027-03-28T17:00:00.000Z'],
    ['at the first minute of daylight saving', '2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
    ['that is skipped, to nothing', '2027-03-28', '02:30', undefined],
    ['that occurs twice, to the earlier instant', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
    ['after daylight saving', '2027-10-31', '19:00', '2027-10-31T18:00:00.000Z'],
  ])('converts a time %s', (_name, date, time, expectedInstant) => {
    expect(convertToInstant({ date, time }, BERLIN)?.toISOString()).toBe(expectedInstant);
  });
});

describe('formatZonedTime', () => {
  it('marks a Seoul time on a phone in Bangkok', () => {
    setPhoneOffset(420);

    expect(formatZonedTime('2027-01-11T10:00:00Z', SEOUL, 'en')).toBe('7:00 PM (Seoul time)');
  });

  it("leaves out the label when the phone's clock agrees", () => {
    setPhoneOffset(540);

    expect(formatZonedTime('2027-01-11T10:00:00Z', SEOUL, 'ja')).toBe('19:00');
  });
});

describe('formatZonedDateTime', () => {
  it.each([
    ['2027-01-11T10:00:00Z', /^Today, 7:00 PM/],
    ['2027-01-11T15:30:00Z', /^Tomorrow, 12:30 AM/],
    ['2027-01-10T10:00:00Z', /^Sun, Jan 10, 7:00 PM/],
  ])("names the day of %s by the place's calendar", (instant, expectedText) => {
    jest.useFakeTimers({ now: new Date('2027-01-10T16:00:00Z') });

    expect(formatZonedDateTime(instant, SEOUL, 'en')).toMatch(expectedText);
  });
});
