import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const consequences = [
  { id: 'content', icon: 'map-outline' },
  { id: 'groups', icon: 'people-outline' },
  { id: 'retained', icon: 'chatbubble-outline' },
] as const;

export function DeletionConsequences(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {consequences.map(({ id, icon }) => (
        <View key={id} style={styles.row}>
          <Icon name={icon} size={22} color="secondaryText" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`account.deletion.${id}.title`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`account.deletion.${id}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
