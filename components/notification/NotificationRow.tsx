import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateSubjects } from '@/api/notifications';
import type { Schemas } from '@/api/types';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ArtworkName } from '@/constants/artwork';
import type { IconName } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatTimeAgo } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

import { getNotificationHref } from './notificationHref';

const PICTURE_SIZE = 44;

type Notification = Schemas['Notification'];
type KindPrefix<Kind> = Kind extends `${infer Prefix}_${string}` ? Prefix : Kind;

/** By the first word of the kind. `artwork` stands in for the avatar when an entry names nobody. */
const pictures: Record<KindPrefix<Notification['kind']>, { icon: IconName; artwork: ArtworkName }> = {
  like: { icon: 'heart', artwork: 'bell' },
  comment: { icon: 'chatbubble', artwork: 'chat' },
  follow: { icon: 'person-add', artwork: 'people' },
  meetup: { icon: 'restaurant', artwork: 'hotpot' },
  crew: { icon: 'people', artwork: 'bento' },
  outing: { icon: 'calendar', artwork: 'map' },
  content: { icon: 'shield-checkmark', artwork: 'lock' },
  report: { icon: 'flag', artwork: 'mail' },
  account: { icon: 'shield-checkmark', artwork: 'warning' },
  suspension: { icon: 'shield-checkmark', artwork: 'people' },
  suggestion: { icon: 'create', artwork: 'location' },
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { kind, title, body, actor, thumbnailUrl, isRead, createdAt } = notification;
  const { icon, artwork } = pictures[kind.split('_')[0] as keyof typeof pictures];
  const href = getNotificationHref(notification);
  const timeAgo = formatTimeAgo(createdAt, language);

  const content = (
    <>
      <View>
        {actor ? (
          <Avatar user={actor} size={PICTURE_SIZE} />
        ) : (
          <ArtworkTile name={artwork} size={PICTURE_SIZE} style={styles.tile} />
        )}
        <View style={[styles.kindMark, !isRead && styles.unreadKindMark]}>
          <Icon name={icon} size={11} color="onAccent" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text style={styles.title}>{title}</Text>
        {body ? (
          <Text variant="caption" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
        <Text variant="caption" color="secondaryText">
          {timeAgo}
        </Text>
      </View>
      {thumbnailUrl ? <Photo url={thumbnailUrl} style={styles.thumbnail} /> : null}
      {!isRead && <View style={styles.unreadDot} />}
    </>
  );
  const rowStyle = [styles.row, !isRead && styles.unreadRow];
  if (!href) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={joinMetadata(!isRead && t('notifications.unread'), title, body, timeAgo)}
      onPress={() => {
        invalidateSubjects([notification]);
        router.push(href);
      }}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  unreadRow: { backgroundColor: colors.accentTint },
  tile: { borderRadius: radii.pill },
  kindMark: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  unreadKindMark: { borderColor: colors.accentTint },
  texts: { flex: 1, gap: 2 },
  title: { fontWeight: '600' },
  thumbnail: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.badge },
  unreadDot: {
    position: 'absolute',
    top: spacing.md + PICTURE_SIZE / 2 - 4,
    left: 6,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
