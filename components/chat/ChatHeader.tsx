import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export function ChatHeader({ chat }: { chat: Schemas['Chat'] | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Header title={t('chat.title')}>
        {chat && (
          <View
            accessible
            role="img"
            aria-label={t('chat.memberCount', { memberCount: chat.memberCount })}
            style={styles.members}
          >
            <Icon name="people-outline" size={18} color="secondaryText" />
            <Text variant="control" color="secondaryText">
              {chat.memberCount}
            </Text>
          </View>
        )}
      </Header>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  members: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
}));
