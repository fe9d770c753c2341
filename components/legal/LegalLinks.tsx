import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map((id) => (
        <Touchable key={id} role="link" hitSlop={spacing.lg} onPress={() => router.push(`/legal/${id}`)}>
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {t(`account.legal.${id}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.md },
  label: { textDecorationLine: 'underline' },
});
