import { create } from 'zustand';

import { useSessionStore } from './sessionStore';

const useCommentDraftStore = create<Record<string, string | undefined>>()(() => ({}));

interface CommentDraft {
  text: string;
  setText: (text: string) => void;
  /** Keeps whatever was typed while `sentText` was on its way. */
  removeSentText: (sentText: string) => void;
}

/** The unsent comment on one post, snap or story. It outlives the screen, but not the process. */
export function useCommentDraft(targetId: string): CommentDraft {
  const userId = useSessionStore(({ session }) => session?.userId);
  const key = `${userId}/${targetId}`;
  return {
    text: useCommentDraftStore((drafts) => drafts[key] ?? ''),
    setText: (text) => useCommentDraftStore.setState({ [key]: text }),
    removeSentText: (sentText) =>
      useCommentDraftStore.setState((drafts) => ({ [key]: drafts[key]?.replace(sentText, '') })),
  };
}
