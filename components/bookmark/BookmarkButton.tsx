import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAdapters } from '@/adapters';
import { removeBookmark, saveBookmark, useBookmark } from '@/api/bookmarks';
import { isLocalPlace } from '@/api/postDraft';
import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { requestConfirmation } from '@/stores/overlayStore';

interface BookmarkButtonProps {
  place: Schemas['Place'];
  /** `floating` sits over a map or photo; `filled` stands in a row of buttons. */
  variant?: 'plain' | 'floating' | 'filled';
  style?: StyleProp<ViewStyle>;
}

/** Toggles "Want to go" with one press. It asks first only when a note would be lost. */
export function BookmarkButton({ place, variant, style }: BookmarkButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const bookmark = useBookmark(place.id);
  const isBookmarked = bookmark !== undefined;
  // The server has no id for a point that was tapped offline.
  if (isLocalPlace(place)) return null;

  async function handlePress(): Promise<void> {
    if (bookmark?.note) {
      const isConfirmed = await requestConfirmation({
        title: t('bookmark.remove.title'),
        message: t('bookmark.remove.message'),
        confirmLabel: t('bookmark.remove.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    system.playHaptic('light');
    if (isBookmarked) removeBookmark(place);
    else saveBookmark(place);
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accent' : 'text'}
      variant={variant}
      accessibilityLabel={t(isBookmarked ? 'bookmark.removeLabel' : 'bookmark.addLabel', {
        name: place.nameOriginal,
      })}
      onPress={handlePress}
      style={style}
    />
  );
}
