import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api/account';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function EditProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  return (
    <Card onPress={() => router.push('/settings/profile')} style={styles.card}>
      {me && <Avatar user={me} size={52} />}
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={1}>
          {me?.displayName}
        </Text>
        <Text color="secondaryText">{t('people.edit.title')}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
