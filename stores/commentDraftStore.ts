import { create } from 'zustand';

import { useSessionStore } from './sessionStore';

const useCommentDraftStore = create<Record<string, string | undefined>>()(() => ({}));

/** The unsent comment on one post, snap or story. It outlives the screen, but not the process. */
export function useCommentDraft(targetId: string): [string, (text: string) => void] {
  const userId = useSessionStore(({ session }) => session?.userId);
  const key = `${userId}/${targetId}`;
  const text = useCommentDraftStore((drafts) => drafts[key] ?? '');
  return [text, (newText) => useCommentDraftStore.setState({ [key]: newText })];
}
