import * as SecureStore from 'expo-secure-store';

import type { Session, SessionStorage } from '../session';

const STORAGE_KEY = 'session.v1';

// The default would copy the token to another iPhone with a backup, and hide it while the phone is locked.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStorage: SessionStorage = {
  async read() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY);
    return json ? (JSON.parse(json) as Session) : null;
  },
  write: (session) =>
    session
      ? SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(session), WRITE_OPTIONS)
      : SecureStore.deleteItemAsync(STORAGE_KEY),
};
