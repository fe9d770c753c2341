import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Bookmark, saveBookmark, useBookmark } from '@/api/bookmarks';
import { limits } from '@/api/limits';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatNamePair } from '@/utils/labels';
import { createTextSchema } from '@/utils/validation';

const noteFormSchema = z.object({ note: createTextSchema(limits.BookmarkInput.note) });

function NoteEditor({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [isEditing, setIsEditing] = useState(false);
  // The form outlives the sheet, so text survives an accidental dismissal.
  const form = useForm({ resolver: zodResolver(noteFormSchema), values: { note: bookmark.note } });
  const submitNote = form.handleSubmit(({ note }) => {
    saveBookmark(bookmark.place, note);
    setIsEditing(false);
  });

  return (
    <>
      <Touchable
        aria-label={bookmark.note ? t('bookmark.note.edit', { note: bookmark.note }) : t('bookmark.note.add')}
        onPress={() => setIsEditing(true)}
        style={styles.note}
      >
        <Icon name="bookmark" size={16} color="accent" />
        <Text color={bookmark.note ? 'text' : 'secondaryText'} numberOfLines={4} style={styles.text}>
          {bookmark.note || t('bookmark.note.add')}
        </Text>
        <Icon name="create-outline" size={18} color="secondaryText" />
      </Touchable>
      {isEditing && (
        <Sheet title={formatNamePair(bookmark.place, language)} onClose={() => setIsEditing(false)}>
          <FormTextField
            control={form.control}
            name="note"
            label={t('bookmark.note.label')}
            placeholder={t('bookmark.note.placeholder')}
            hint={t('bookmark.note.hint')}
            characterLimit={limits.BookmarkInput.note.maxLength}
            multiline
          />
          <Button label={t('common.save')} onPress={submitNote} />
        </Sheet>
      )}
    </>
  );
}

/** Shows and edits the private note of a bookmarked place. Renders nothing for any other place. */
export function BookmarkNote({ place }: { place: { id: string } }): ReactElement | null {
  const bookmark = useBookmark(place.id);
  return bookmark ? <NoteEditor key={place.id} bookmark={bookmark} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
