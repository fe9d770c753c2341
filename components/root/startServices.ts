import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Adapters } from '@/adapters';
import { loadAccountData } from '@/api/accountData';
import { setApiUrl } from '@/api/client';
import { clearQueries, restorePersistedQueries, startPersistingQueries } from '@/api/persistedQueries';
import { queryClient } from '@/api/queryClient';
import { startThumbnailPrefetch } from '@/api/thumbnailPrefetch';
import { startUploadWorker } from '@/api/uploadWorker';
import { i18n } from '@/locales';
import { closeOverlays } from '@/stores/overlayStore';
import { setSession, useSessionStore } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** Restores settings, the session and its offline data, and connects the stores to the device. Resolves to the teardown. */
export async function startServices(adapters: Adapters): Promise<() => void> {
  const { apiUrl, files, sessionStorage, system } = adapters;
  setApiUrl(apiUrl);
  // A keystore entry that cannot be decrypted, as after a device restore, means signed out.
  const [storedSession] = await Promise.all([
    sessionStorage.read().catch(() => null),
    useSettingsStore.persist.rehydrate(),
  ]);
  setSession(storedSession);
  // Unreadable storage must not keep the app on its splash screen.
  await Promise.allSettled([
    storedSession && restorePersistedQueries(storedSession.userId),
    loadAccountData(storedSession?.userId, files),
  ]);
  await i18n.changeLanguage(useSettingsStore.getState().language);
  system.setThemeMode(useSettingsStore.getState().themeMode);

  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    startPersistingQueries(),
    system.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    startUploadWorker(files),
    startThumbnailPrefetch(adapters),
    useSessionStore.subscribe(({ session }, previous) => {
      void sessionStorage.write(session);
      if (session?.userId === previous.session?.userId) return;
      closeOverlays();
      void adapters.reminders.replaceReminders([]);
      // The queue and the drafts stay in storage, for the account's next sign-in after an expired session.
      void clearQueries(previous.session?.userId);
      void loadAccountData(session?.userId, files);
    }),
    useSettingsStore.subscribe(({ language, themeMode }, previous) => {
      if (themeMode !== previous.themeMode) system.setThemeMode(themeMode);
      if (language === previous.language) return;
      void i18n.changeLanguage(language);
      // Place name translations and server messages depend on Accept-Language.
      void queryClient.invalidateQueries();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
