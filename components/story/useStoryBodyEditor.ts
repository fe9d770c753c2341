import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAdapters } from '@/adapters';
import { uploadPhoto } from '@/api/media';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useRecoveredPhotos } from '@/hooks/usePhotoRecovery';

import {
  applyFormat,
  insertPhoto,
  replaceText,
  type Selection,
  splitBody,
  type TextFormat,
} from './storyEditing';

export const MAX_STORY_PHOTO_COUNT = 20;

export interface Cursor {
  textIndex: number;
  selection: Selection;
}

interface StoryBodyEditor {
  /** Where a format has moved the cursor, until the text input reports a selection of its own. */
  requestedCursor: Cursor | undefined;
  trackCursor: (cursor: Cursor) => void;
  formatSelection: (format: TextFormat) => void;
  addPhotos: () => void;
  isUploading: boolean;
}

/** The toolbar's operations on the body, at the cursor. Before any text has had focus, that is the end. */
export function useStoryBodyEditor(getBody: () => string, setBody: (body: string) => void): StoryBodyEditor {
  const { files } = useAdapters();
  const { openPicker, isProcessing } = usePhotoPicker();
  const lastCursor = useRef<Cursor>(undefined);
  const [requestedCursor, setRequestedCursor] = useState<Cursor>();

  function getCursor(): Cursor & { text: string } {
    const { texts } = splitBody(getBody());
    const textIndex = Math.min(lastCursor.current?.textIndex ?? Infinity, texts.length - 1);
    const text = texts[textIndex] ?? '';
    const { start = Infinity, end = Infinity } = lastCursor.current?.selection ?? {};
    return {
      textIndex,
      text,
      selection: { start: Math.min(start, text.length), end: Math.min(end, text.length) },
    };
  }

  // Each photo is inserted as it arrives, so a failure keeps the earlier ones.
  const upload = useMutation({
    async mutationFn(uris: string[]) {
      for (const uri of uris) {
        const key = await uploadPhoto(files, uri);
        const { textIndex, selection } = getCursor();
        setBody(insertPhoto(getBody(), textIndex, selection.end, key));
        lastCursor.current = { textIndex: textIndex + 1, selection: { start: 0, end: 0 } };
      }
    },
  });
  useRecoveredPhotos(upload.mutate);

  return {
    requestedCursor,
    trackCursor(cursor) {
      lastCursor.current = cursor;
      setRequestedCursor(undefined);
    },
    formatSelection(format) {
      const { textIndex, ...edit } = getCursor();
      const { text, selection } = applyFormat(edit, format);
      setBody(replaceText(getBody(), textIndex, text));
      lastCursor.current = { textIndex, selection };
      setRequestedCursor(lastCursor.current);
    },
    addPhotos: () => openPicker(MAX_STORY_PHOTO_COUNT - splitBody(getBody()).photoKeys.length, upload.mutate),
    isUploading: isProcessing || upload.isPending,
  };
}
