import type { Place } from '../places/schemas.js';

type Provider = 'naver' | 'kakao' | 'google';

/** Web links, which open the provider's app where it is installed. An approximate place is searched by name. */
export function getDirectionsLinks({ nameOriginal, lat, lng, isApproximate, region }: Place) {
  // Commas and slashes separate the fields of these paths.
  const name = encodeURIComponent(nameOriginal.replace(/\s*[,/]\s*/g, ' '));
  const urls: Record<Provider, string> = isApproximate
    ? {
        naver: `https://map.naver.com/p/search/${name}`,
        kakao: `https://map.kakao.com/link/search/${name}`,
        google: `https://www.google.com/maps/search/${name}/@${lat},${lng},16z`,
      }
    : {
        naver: `https://map.naver.com/p/directions/-/${lng},${lat},${name}/-/walk`,
        kakao: `https://map.kakao.com/link/to/${name},${lat},${lng}`,
        google: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=walking`,
      };
  const providers: Provider[] = region.countryCode === 'KR' ? ['naver', 'kakao', 'google'] : ['google'];
  return providers.map((provider) => ({ provider, url: urls[provider] }));
}
