import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getAccountKey, readValues, runStorageOperation } from './accountStorage';
import { getSession, useSessionStore } from './sessionStore';

/** A new version needs a migration in `loadMessageDrafts`, because drafts exist nowhere else. */
const DRAFTS_VERSION = 1;

interface StoredDraft {
  targetId: string;
  text: string;
}

interface MessageDraft {
  text: string;
  setText: (text: string) => void;
  /** Keeps whatever was typed while `sentText` was being sent. */
  removeSentText: (sentText: string) => void;
}

/** The signed-in account's texts by target id. */
const useMessageDraftStore = create<Record<string, string | undefined>>()(() => ({}));

function getStorageKey(userId: string, targetId: string): string {
  return getAccountKey(userId, `messageDrafts/v${DRAFTS_VERSION}/${targetId}`);
}

/** Replaces the drafts in memory with those of `userId`, or empties them. */
export function loadMessageDrafts(userId: string | undefined): Promise<void> {
  useMessageDraftStore.setState({}, true);
  return runStorageOperation(async () => {
    if (!userId) return;
    const drafts = await readValues<StoredDraft>(getStorageKey(userId, ''));
    if (getSession()?.userId !== userId) return;
    const storedTexts = Object.fromEntries(drafts.map(({ targetId, text }) => [targetId, text]));
    useMessageDraftStore.setState((typedTexts) => ({ ...storedTexts, ...typedTexts }));
  });
}

function saveDraft(userId: string, draft: StoredDraft): void {
  // A comment's request can finish after a sign-out.
  if (getSession()?.userId !== userId) return;
  useMessageDraftStore.setState({ [draft.targetId]: draft.text });
  const key = getStorageKey(userId, draft.targetId);
  // After a failed write, the text is still in its field.
  runStorageOperation(() =>
    draft.text ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key),
  ).catch(() => undefined);
}

/** The unsent text of one chat, comment or crew spot note. It survives a restart. */
export function useMessageDraft(targetId: string): MessageDraft {
  const userId = useSessionStore(({ session }) => session?.userId ?? '');
  const setText = (text: string): void => saveDraft(userId, { targetId, text });
  return {
    text: useMessageDraftStore((texts) => texts[targetId] ?? ''),
    setText,
    removeSentText: (sentText) =>
      setText(useMessageDraftStore.getState()[targetId]?.replace(sentText, '') ?? ''),
  };
}
