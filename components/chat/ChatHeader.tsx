import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { navigateBack } from '@/utils/navigation';

import { MeetupChatSummary } from './MeetupChatSummary';

export function ChatHeader({ chat }: { chat: Schemas['Chat'] | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!chat?.subject) return <Header title={t('chat.title')} />;

  const { type, id, name } = chat.subject;
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        size={26}
        accessibilityLabel={t('common.back')}
        onPress={navigateBack}
      />
      <View style={styles.titles}>
        <Text variant="button" role="heading" numberOfLines={1} isCentered>
          {name}
        </Text>
        <Text variant="label" color="secondaryText" numberOfLines={1} isCentered>
          {type === 'meetup' ? (
            <MeetupChatSummary meetupId={id} memberCount={chat.memberCount} />
          ) : (
            t('chat.summary.crew', { memberCount: chat.memberCount })
          )}
        </Text>
      </View>
      <IconButton
        icon="information-circle-outline"
        accessibilityLabel={t(`chat.open.${type}`)}
        onPress={() => router.dismissTo(`/${type}/${id}`)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: { flex: 1 },
}));
