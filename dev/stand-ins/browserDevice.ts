import type { LocationAdapter, LocationPermission } from '@/adapters/location';
import type { Session, SessionStorage } from '@/adapters/session';
import type { SystemAdapter } from '@/adapters/system';

const MYEONGDONG = '37.5637,126.9853';

export const browserSessionStorage: SessionStorage = {
  read: async () => JSON.parse(localStorage.getItem('session') ?? 'null') as Session | null,
  write: async (session) => localStorage.setItem('session', JSON.stringify(session)),
};

/** Reads `position` ("lat,lng") and `locationPermission` from localStorage, where the dev panel writes them. */
export const fakeLocation: LocationAdapter = {
  getPermission: async () => (localStorage.getItem('locationPermission') ?? 'granted') as LocationPermission,
  requestPermission: async () => {},
  async getPosition() {
    const [lat = 0, lng = 0] = (localStorage.getItem('position') ?? MYEONGDONG).split(',').map(Number);
    return { lat, lng };
  },
};

export const browserSystem: SystemAdapter = {
  openSettings: async () => alert('On a phone, this opens the system settings.'),
  async openUrl(url) {
    if (!/^(https?|mailto):/.test(url)) throw new Error(`The browser has no handler for ${url}.`);
    open(url, '_blank', 'noopener');
  },
  shareText: async (text) => alert(`On a phone, this shares:\n${text}`),
  setThemeMode: () => {},
  playHaptic: () => {},
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), controller);
    addEventListener('offline', () => listener(false), controller);
    listener(navigator.onLine);
    return () => controller.abort();
  },
  isConnectionMetered: async () => false,
  interceptBackButton(listener) {
    const controller = new AbortController();
    addEventListener('keydown', (event) => event.key === 'Escape' && listener(), controller);
    return () => controller.abort();
  },
};
