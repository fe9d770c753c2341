import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAdapters } from '@/adapters';
import { useBookmark, useBookmarkToggle } from '@/api/bookmarks';
import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { requestConfirmation } from '@/stores/overlayStore';

interface BookmarkButtonProps {
  place: Pick<Schemas['Place'], 'id' | 'nameOriginal'>;
  /** `floating` sits over a map or photo; `filled` stands in a row of buttons. */
  variant?: 'plain' | 'floating' | 'filled';
  style?: StyleProp<ViewStyle>;
}

/** Toggles "Want to go" with one press. It asks first only when a note would be lost. */
export function BookmarkButton({ place, variant, style }: BookmarkButtonProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const note = useBookmark(place.id)?.note;
  const { isBookmarked, toggleBookmark } = useBookmarkToggle(place.id);

  async function handlePress(): Promise<void> {
    if (isBookmarked && note) {
      const isConfirmed = await requestConfirmation({
        title: t('bookmark.remove.title'),
        message: t('bookmark.remove.message'),
        confirmLabel: t('bookmark.remove.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    system.playHaptic('light');
    toggleBookmark();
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
