import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { useSessionStore } from '@/stores/sessionStore';
import { formatDate } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

import type { ChatRow } from './chatRows';
import { DaySeparator } from './DaySeparator';
import { MessageStatus } from './MessageStatus';
import { useMessageMenu } from './useMessageMenu';

const AVATAR_SIZE = 34;
const TAIL_RADIUS = 6;

export function MessageBubble({
  message,
  isFirstOfDay,
  isFirstOfGroup,
  isLastOfGroup,
}: Omit<ChatRow, 'key'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isOwn = useSessionStore(({ session }) => session?.userId === message.userId);
  const openMenu = useMessageMenu(message);
  const isStored = 'id' in message;
  const isDelivered = isOwn && isStored;
  const author = isStored && !isOwn ? message.user : undefined;
  const time = formatDate(message.at, 'time', language);

  return (
    <View>
      {isFirstOfDay && <DaySeparator timestamp={message.at} />}
      <View style={[styles.row, isFirstOfGroup && styles.firstRow]}>
        {!isOwn && (
          <View style={styles.avatar}>
            {author && isFirstOfGroup && (
              <Touchable
                aria-label={author.displayName}
                hitSlop={5}
                onPress={() => router.push(`/user/${author.id}`)}
              >
                <Avatar user={author} size={AVATAR_SIZE} />
              </Touchable>
            )}
          </View>
        )}
        <View style={[styles.column, isOwn && styles.ownColumn]}>
          {author && isFirstOfGroup && (
            <Text variant="label" color="secondaryText" numberOfLines={1} aria-hidden>
              {author.displayName}
            </Text>
          )}
          <View style={[styles.line, isOwn && styles.ownLine]}>
            <Touchable
              aria-label={joinMetadata(author?.displayName ?? t('chat.you'), message.body, time)}
              accessibilityHint={t('chat.optionsHint')}
              hitSlop={2}
              onPress={openMenu}
              onLongPress={openMenu}
              style={[
                styles.bubble,
                isOwn ? styles.ownBubble : styles.otherBubble,
                isDelivered && styles.deliveredBubble,
              ]}
            >
              <Text color={isDelivered ? 'onAccent' : 'text'}>{message.body}</Text>
            </Touchable>
            <Text
              variant="label"
              color="secondaryText"
              aria-hidden
              style={[styles.time, isOwn && styles.ownTime]}
            >
              {isStored && isLastOfGroup ? time : null}
            </Text>
          </View>
          {isOwn && <MessageStatus message={message} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, paddingTop: spacing.xs },
  firstRow: { paddingTop: 14 },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, gap: spacing.xs },
  ownColumn: { alignItems: 'flex-end' },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 9, borderRadius: radii.card },
  otherBubble: { borderTopLeftRadius: TAIL_RADIUS, backgroundColor: colors.fill },
  ownBubble: { borderTopRightRadius: TAIL_RADIUS, backgroundColor: colors.accentTint },
  deliveredBubble: { backgroundColor: colors.accent },
  // Reserved on every line, so that a bubble does not rewrap when the time moves to the next one.
  time: { flexShrink: 0, minWidth: 52, fontSize: 11, fontWeight: '400' },
  ownTime: { textAlign: 'right' },
}));
