import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostDraft } from '@/api/postDraft';
import { findPostDraft } from '@/api/uploadQueue';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { useRecoveredPickStore } from '@/stores/pendingPickStore';
import { removeDraft, type SavedDraft, usePostEditorStore } from '@/stores/postEditorStore';
import { getChangedNames, pickFields } from '@/utils/fields';

import { DraftOffer } from './DraftOffer';
import { PostForm } from './PostForm';

interface PostEditorProps {
  /** Omitted for a new post. */
  postId?: string;
  /** Read once. */
  initialValues: PostDraft;
  /** Why the server refused this post, or why its place could not be loaded. */
  errorMessage?: string;
  onSaved: (draft: PostDraft) => void;
}

function findSavedDraft(postId: string | undefined): SavedDraft | undefined {
  return usePostEditorStore.getState().drafts.find((draft) =>
    // The draft of a new post outlives its queueing when the app is killed between the two writes.
    postId ? !draft.isNew && draft.postId === postId : draft.isNew && !findPostDraft(draft.postId),
  );
}

/** Applies the changes in the draft of an edit to `currentValues`, which another device may have changed since. */
function rebaseDraft(draft: SavedDraft, currentValues: PostDraft | undefined): SavedDraft {
  if (!currentValues) return draft;
  const { values, initialValues = currentValues } = draft;
  const changedNames = getChangedNames<PostDraft>(initialValues, values).filter(
    (name) => name in currentValues,
  );
  // A photo that was added since is missing from `values.photos`, and must not count as removed.
  const { photos } = changedNames.includes('photos') ? initialValues : currentValues;
  return {
    ...draft,
    initialValues: { ...currentValues, photos },
    values: { ...values, ...currentValues, ...pickFields(values, changedNames) },
  };
}

/** The post form, with an offer to continue the latest unsaved draft. */
export function PostEditor({ postId, initialValues, errorMessage, onSaved }: PostEditorProps): ReactElement {
  const { t } = useTranslation();
  const [blankDraft] = useState(() => ({
    postId: postId ?? randomUUID(),
    isNew: !postId,
    initialValues: postId ? initialValues : undefined,
    values: { ...initialValues, dishText: '' },
  }));
  const [offeredDraft, setOfferedDraft] = useState(() => {
    const savedDraft = findSavedDraft(postId);
    return savedDraft && rebaseDraft(savedDraft, blankDraft.initialValues);
  });
  // A recovered photo belongs to the draft that was open, which therefore continues without an offer.
  const [restoredDraft, setRestoredDraft] = useState(() =>
    offeredDraft?.postId === useRecoveredPickStore.getState().pick?.postId ? offeredDraft : undefined,
  );

  return (
    <PostForm
      key={restoredDraft ? 'restored' : 'blank'}
      initialDraft={restoredDraft ?? blankDraft}
      isRestored={restoredDraft !== undefined}
      onSaved={onSaved}
    >
      <OfflineBanner message={t('postEditor.offline')} />
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {offeredDraft && !restoredDraft && (
        <DraftOffer
          draft={offeredDraft}
          onRestore={() => setRestoredDraft(offeredDraft)}
          onDiscard={() => {
            removeDraft(offeredDraft.postId);
            setOfferedDraft(undefined);
          }}
        />
      )}
    </PostForm>
  );
}
