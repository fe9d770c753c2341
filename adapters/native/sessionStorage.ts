import * as SecureStore from 'expo-secure-store';

import type { Session, SessionStorage } from '../session';

const STORAGE_KEY = 'session.v1';

export const secureSessionStorage: SessionStorage = {
  async read() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY);
    return json ? (JSON.parse(json) as Session) : null;
  },
  write: (session) =>
    session
      ? SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(session))
      : SecureStore.deleteItemAsync(STORAGE_KEY),
};
