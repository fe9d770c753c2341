import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { OwnPost } from '@/api/ownPosts';
import { PostRow } from '@/components/post/PostRow';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/hooks/useLanguage';
import { useSessionStore } from '@/stores/sessionStore';
import { formatDay } from '@/utils/format';

interface CollectionPostRowProps {
  post: OwnPost;
  /** Shows a remove button. */
  onRemove?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Captioned with the visit date, or with the author of another member's post. */
export function CollectionPostRow({ post, onRemove, style }: CollectionPostRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwn = useSessionStore(({ session }) => session?.userId === post.authorId);
  return (
    <PostRow
      post={post}
      caption={isOwn ? formatDay(post.visitDate, language) : post.author.displayName}
      style={style}
      trailing={
        onRemove && (
          <IconButton
            icon="remove-circle-outline"
            color="secondaryText"
            accessibilityLabel={t('collection.removePost', { name: post.places[0]?.nameOriginal })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
