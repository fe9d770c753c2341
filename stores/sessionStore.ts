import { create } from 'zustand';

import type { Session } from '@/adapters/session';

export const useSessionStore = create<{ session: Session | null }>()(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session });
}

export function getSignedInUserId(): string {
  const session = getSession();
  if (!session) throw new Error('getSignedInUserId requires a session.');
  return session.userId;
}
