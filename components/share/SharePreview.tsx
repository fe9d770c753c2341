import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** What a link shows, with a map of it as `children`. */
export function SharePreview({ summary, children }: { summary: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {children ? <View style={styles.map}>{children}</View> : null}
      <View style={styles.texts}>
        <Text variant="caption" color="secondaryText">
          {t('share.preview')}
        </Text>
        <Text variant="bodyStrong">{summary}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { height: 150 },
  texts: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
