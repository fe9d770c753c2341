import type { Coordinate } from '@/utils/geo';

export type DirectionsProvider = 'naver' | 'kakao' | 'google' | 'apple';

export interface DirectionsLink {
  provider: DirectionsProvider;
  url: string;
  /** The web page to open when no installed app handles `url`. */
  fallbackUrl: string;
}

export interface Destination extends Coordinate {
  /** The original name, which local map services index. */
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string | null;
  /** An approximate position could lead to the wrong door, so its links search by name. */
  isApproximate: boolean;
}

interface Caller {
  /** `Platform.OS`. */
  platform: string;
  /** The bundle identifier or application id, which Naver requires. */
  applicationId: string;
}

type LinkUrls = Omit<DirectionsLink, 'provider'>;

function buildNaverUrls({ name, lat, lng, isApproximate }: Destination, { applicationId }: Caller): LinkUrls {
  const query = encodeURIComponent(name);
  if (isApproximate) {
    return {
      url: `nmap://search?query=${query}&appname=${applicationId}`,
      fallbackUrl: `https://map.naver.com/p/search/${encodePathField(name)}`,
    };
  }
  return {
    url: `nmap://route/walk?dlat=${lat}&dlng=${lng}&dname=${query}&appname=${applicationId}`,
    fallbackUrl: `https://map.naver.com/p/directions/-/${lng},${lat},${encodePathField(name)}/-/walk`,
  };
}

function buildKakaoUrls({ name, lat, lng, isApproximate }: Destination): LinkUrls {
  if (isApproximate) {
    return {
      url: `kakaomap://search?q=${encodeURIComponent(name)}&p=${lat},${lng}`,
      fallbackUrl: `https://map.kakao.com/link/search/${encodePathField(name)}`,
    };
  }
  return {
    url: `kakaomap://route?ep=${lat},${lng}&by=foot`,
    fallbackUrl: `https://map.kakao.com/link/to/${encodePathField(name)},${lat},${lng}`,
  };
}

// Google's and Apple's links are universal: each opens the app when it is installed, and the web page otherwise.

function buildGoogleUrls({ name, lat, lng, isApproximate }: Destination): LinkUrls {
  // The `api=1` search takes no position, and would search around the user instead of the destination.
  const url = isApproximate
    ? `https://www.google.com/maps/search/${encodePathField(name)}/@${lat},${lng},16z`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=walking`;
  return { url, fallbackUrl: url };
}

function buildAppleUrls({ name, lat, lng, isApproximate }: Destination): LinkUrls {
  const url = isApproximate
    ? `https://maps.apple.com/?q=${encodeURIComponent(name)}&sll=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`;
  return { url, fallbackUrl: url };
}

/** Commas and slashes separate the fields of these URL paths, and Kakao misreads an escaped comma or percent sign. */
function encodePathField(name: string): string {
  return encodeURIComponent(name.replace(/\s*[,/%]\s*/g, ' '));
}

const urlBuilders = {
  naver: buildNaverUrls,
  kakao: buildKakaoUrls,
  google: buildGoogleUrls,
  apple: buildAppleUrls,
};

/** Returns the links to offer for walking to `destination`, the most useful one first. */
export function getDirectionsLinks(destination: Destination, caller: Caller): DirectionsLink[] {
  const providers: DirectionsProvider[] =
    destination.countryCode === 'KR' ? ['naver', 'kakao', 'google'] : ['google'];
  if (caller.platform === 'ios') providers.push('apple');
  return providers.map((provider) => ({ provider, ...urlBuilders[provider](destination, caller) }));
}
