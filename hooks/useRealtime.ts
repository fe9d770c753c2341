import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { handleChatFrame } from '@/api/chats';
import { refreshCrew } from '@/api/crews';
import { refreshMeetups } from '@/api/meetups';
import { refreshNotifications } from '@/api/notifications';
import { invalidateQueries, queryClient } from '@/api/queryClient';
import { openSocket, type ServerFrame, useSocketRestartCount } from '@/api/socket';
import { setSession, useSessionStore } from '@/stores/sessionStore';
import { showNotificationToast } from '@/utils/toast';

import { useIsOnline } from './useIsOnline';
import { useLanguage } from './useLanguage';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

function handleFrame(frame: ServerFrame): void {
  handleChatFrame(frame);
  // Changes that happened while the socket was closed sent no frame.
  if (frame.type === 'ready') void invalidateQueries('notifications', 'meetups', 'crews', 'outings');
  if (frame.type === 'subject_change') {
    void (frame.subjectType === 'meetup' ? refreshMeetups() : refreshCrew(frame.subjectId));
  }
  if (frame.type === 'notification') {
    showNotificationToast(frame.title, frame.body, () => router.navigate('/notifications'));
    // After a failure, a subject is refreshed when its entry is opened.
    refreshNotifications().catch(() => undefined);
  }
}

function handleSessionEnd(): void {
  // A sign-out or deletion on this device ends the session itself, after its own cleanup.
  if (queryClient.isMutating() === 0) setSession(null);
}

/** Keeps the session's socket open while the app is in the foreground and online. */
export function useRealtime(): void {
  const token = useSessionStore(({ session }) => session?.token);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const restartCount = useSocketRestartCount();
  useEffect(() => {
    if (!token || !isOnline || !isForeground) return undefined;
    return openSocket({ token, language, onFrame: handleFrame, onSessionEnd: handleSessionEnd });
  }, [token, language, isOnline, isForeground, restartCount]);
}
