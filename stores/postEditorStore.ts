import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { PostDraft } from '@/api/postDraft';
import type { Visibility } from '@/constants/visibility';

import { getAccountKey, runStorageOperation } from './accountStorage';

/** A new version needs a migration in `loadEditorState`, because drafts exist nowhere else. */
const EDITOR_STATE_VERSION = 1;

export interface SavedDraft {
  postId: string;
  isNew: boolean;
  /** `dishText` is a dish that is typed but not yet added. */
  values: PostDraft & { dishText: string };
  /** For an edit, the content from which `values` started. */
  initialValues?: PostDraft;
}

interface EditorState {
  /** Latest first. */
  drafts: SavedDraft[];
  /** The visibility of the last new post, with which the next one starts. */
  visibility: Visibility;
}

export const usePostEditorStore = create<EditorState>()(() => ({ drafts: [], visibility: 'private' }));

/** Undefined until an account's state is loaded, so that nothing overwrites it. */
let storageKey: string | undefined;

/** Replaces the state in memory with that of `userId`, or resets it. */
export function loadEditorState(userId: string | undefined): Promise<void> {
  storageKey = undefined;
  usePostEditorStore.setState(usePostEditorStore.getInitialState());
  return runStorageOperation(async () => {
    const key = userId && getAccountKey(userId, `editor/v${EDITOR_STATE_VERSION}`);
    const text = key && (await AsyncStorage.getItem(key));
    usePostEditorStore.setState(
      text ? (JSON.parse(text) as EditorState) : usePostEditorStore.getInitialState(),
    );
    storageKey = key;
  });
}

function updateEditorState(update: (state: EditorState) => Partial<EditorState>): void {
  const key = storageKey;
  if (!key) return;
  usePostEditorStore.setState(update);
  const text = JSON.stringify(usePostEditorStore.getState());
  // The editor still holds the input after a failed write, and saving the post reports a full disk.
  runStorageOperation(() => AsyncStorage.setItem(key, text)).catch(() => undefined);
}

export function saveDraft(draft: SavedDraft): void {
  updateEditorState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ postId }) => postId !== draft.postId)],
  }));
}

export function removeDraft(postId: string): void {
  updateEditorState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.postId !== postId) }));
}

export function saveVisibility(visibility: Visibility): void {
  updateEditorState(() => ({ visibility }));
}
