import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export function EditProfileCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: me } = useMe();
  return (
    <Touchable onPress={() => router.push('/settings/profile')} style={styles.card}>
      {me && <Avatar user={me} size={52} />}
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={1}>
          {me?.displayName}
        </Text>
        <Text color="secondaryText">{t('people.edit.title')}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
}));
