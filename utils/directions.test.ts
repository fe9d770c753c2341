import { type Destination, getDirectionsLinks } from '@/utils/directions';

const seoulShop: Destination = {
  name: '명동교자',
  lat: 37.5625,
  lng: 126.9856,
  countryCode: 'KR',
  isApproximate: false,
};
const tokyoShop: Destination = { ...seoulShop, lat: 35.6655, lng: 139.7707, countryCode: 'JP' };
const ios = { platform: 'ios', applicationId: 'app.platepin' };
const android = { ...ios, platform: 'android' };

describe('getDirectionsLinks', () => {
  it.each([
    { destination: seoulShop, caller: ios, expected: ['naver', 'kakao', 'google', 'apple'] },
    { destination: seoulShop, caller: android, expected: ['naver', 'kakao', 'google'] },
    { destination: tokyoShop, caller: ios, expected: ['google', 'apple'] },
    { destination: tokyoShop, caller: android, expected: ['google'] },
  ])(
    'offers $expected in $destination.countryCode on $caller.platform',
    ({ destination, caller, expected }) => {
      expect(getDirectionsLinks(destination, caller).map(({ provider }) => provider)).toEqual(expected);
    },
  );

  it('asks for a walking route to the coordinates of an exact place', () => {
    expect(getDirectionsLinks(seoulShop, ios).map(({ url }) => decodeURI(url))).toEqual([
      'nmap://route/walk?dlat=37.5625&dlng=126.9856&dname=명동교자&appname=app.platepin',
      'kakaomap://route?ep=37.5625,126.9856&by=foot',
      'https://www.google.com/maps/dir/?api=1&destination=37.5625,126.9856&travelmode=walking',
      'https://maps.apple.com/?daddr=37.5625,126.9856&dirflg=w',
    ]);
  });

  it('searches by name for an approximate place', () => {
    const links = getDirectionsLinks({ ...seoulShop, isApproximate: true }, ios);

    expect(links.map(({ url }) => decodeURI(url))).toEqual([
      'nmap://search?query=명동교자&appname=app.platepin',
      'kakaomap://search?q=명동교자&p=37.5625,126.9856',
      'https://www.google.com/maps/search/명동교자/@37.5625,126.9856,16z',
      'https://maps.apple.com/?q=명동교자&sll=37.5625,126.9856',
    ]);
  });

  it.each([true, false])(
    'falls back to a web page for each provider when isApproximate is %s',
    (isApproximate) => {
      const links = getDirectionsLinks({ ...seoulShop, isApproximate }, ios);

      expect(links.map(({ fallbackUrl }) => new URL(fallbackUrl).origin)).toEqual([
        'https://map.naver.com',
        'https://map.kakao.com',
        'https://www.google.com',
        'https://maps.apple.com',
      ]);
    },
  );

  it('keeps a name with URL delimiters in one query parameter', () => {
    const [naver] = getDirectionsLinks({ ...seoulShop, name: 'Fish & Chips #1?' }, ios);

    expect(new URL(naver.url).searchParams.get('dname')).toBe('Fish & Chips #1?');
  });

  it('keeps a name with a comma, a percent sign and a slash in one path field', () => {
    const [, kakao] = getDirectionsLinks({ ...seoulShop, name: 'Eat, Drink 100% 24/7' }, ios);

    expect(decodeURI(kakao.fallbackUrl)).toBe(
      'https://map.kakao.com/link/to/Eat Drink 100 24 7,37.5625,126.9856',
    );
  });
});
