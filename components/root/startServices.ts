import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Adapters } from '@/adapters';
import { setApiUrl } from '@/api/client';
import { clearQueries, restorePersistedQueries, startPersistingQueries } from '@/api/persistedQueries';
import { queryClient } from '@/api/queryClient';
import { i18n } from '@/locales';
import { setSession, useSessionStore } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** Restores settings and the session, and connects the stores to the device. Resolves to the teardown. */
export async function startServices({ apiUrl, sessionStorage, system }: Adapters): Promise<() => void> {
  setApiUrl(apiUrl);
  // A keystore entry that cannot be decrypted, as after a device restore, means signed out.
  const [storedSession] = await Promise.all([
    sessionStorage.read().catch(() => null),
    useSettingsStore.persist.rehydrate(),
  ]);
  setSession(storedSession);
  if (storedSession) await restorePersistedQueries(storedSession.userId);
  await i18n.changeLanguage(useSettingsStore.getState().language);

  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    startPersistingQueries(),
    system.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    useSessionStore.subscribe(({ session }, previous) => {
      void sessionStorage.write(session);
      if (session?.userId !== previous.session?.userId) void clearQueries(previous.session?.userId);
    }),
    useSettingsStore.subscribe(({ language }, previous) => {
      if (language === previous.language) return;
      void i18n.changeLanguage(language);
      // Place name translations and server messages depend on Accept-Language.
      void queryClient.invalidateQueries();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
