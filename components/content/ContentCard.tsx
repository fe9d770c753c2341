import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Content, ContentType } from '@/api/interactions';
import type { Schemas } from '@/api/types';
import { BookmarkButton } from '@/components/bookmark/BookmarkButton';
import { CommentsButton } from '@/components/comment/CommentsButton';
import { LikeButton } from '@/components/like/LikeButton';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatTimeAgo } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

import { AuthorRow } from './AuthorRow';
import { ContentMenuButton } from './ContentMenuButton';
import { HiddenBadge } from './HiddenNotice';

interface ContentCardProps {
  targetType: ContentType;
  content: Content;
  /** Follows the time under the author's name: a taste match or a crew, for example. */
  note?: string;
  /** What the bookmark button saves. */
  place?: Schemas['Place'];
  children: ReactNode;
}

/** The frame of a post, snap or story in a feed: its author above, its actions below. It supplies the gutter. */
export function ContentCard({ targetType, content, note, place, children }: ContentCardProps): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.card}>
      <AuthorRow
        author={content.author}
        caption={joinMetadata(formatTimeAgo(content.createdAt, language), note)}
      >
        {content.hidden && <HiddenBadge isRemoved={content.isRemoved} />}
        <ContentMenuButton
          targetType={targetType}
          content={content}
          color="secondaryText"
          style={styles.menu}
        />
      </AuthorRow>
      {children}
      <View style={styles.actions}>
        <LikeButton targetType={targetType} content={content} />
        <CommentsButton
          count={content.commentCount}
          onPress={() => router.push(`/${targetType}/${content.id}?section=comments`)}
        />
        <View style={styles.credit}>
          {place && <PlaceAttribution places={[place]} style={styles.creditText} />}
        </View>
        {place && <BookmarkButton place={place} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  credit: { flex: 1 },
  creditText: { fontSize: 10, lineHeight: 12, textAlign: 'right' },
  menu: { marginRight: -10 },
  actions: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10, marginTop: -spacing.xs },
});
