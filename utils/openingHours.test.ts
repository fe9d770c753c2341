import { i18n } from '@/locales';

import { formatOpeningHours } from './openingHours';

const t = i18n.getFixedT('en');

describe('formatOpeningHours', () => {
  it('gives each rule a row and each time range a line', () => {
    expect(formatOpeningHours('Mo, Th-Fr 11:30-15:00, 17:00-21:00; Sa-Su 11:30-21:00', t)).toEqual([
      { days: 'Mon, Thu–Fri', hours: ['11:30–15:00', '17:00–21:00'] },
      { days: 'Sat–Sun', hours: ['11:30–21:00'] },
    ]);
  });

  it('splits rules that a comma separates', () => {
    expect(formatOpeningHours('Mo-Fr 09:00-18:00, Su,PH off', t)).toEqual([
      { days: 'Mon–Fri', hours: ['09:00–18:00'] },
      { days: 'Sun, Holidays', hours: ['Closed'] },
    ]);
  });

  it.each(['11:00-23:00', 'Mo-Su 11:00-23:00'])('reads %s as every day', (value) => {
    expect(formatOpeningHours(value, t)).toEqual([{ days: 'Every day', hours: ['11:00–23:00'] }]);
  });

  it('reads 24/7 as open all day', () => {
    expect(formatOpeningHours('24/7', t)).toEqual([{ days: 'Every day', hours: ['Open 24 hours'] }]);
  });

  it.each(['Tu[3] off', 'Dec 31-Jan 03 off', 'Mo-Fr sunrise-sunset'])('shows %s as written', (value) => {
    expect(formatOpeningHours(value, t)).toEqual([{ days: null, hours: [value] }]);
  });

  it('translates the days', () => {
    expect(formatOpeningHours('Tu-Su 16:00-21:00', i18n.getFixedT('ko'))[0].days).toBe('화–일');
  });
});
