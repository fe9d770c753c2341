import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/format';

export function ImportProgress({
  processedCount,
  rowCount,
}: {
  processedCount: number;
  rowCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('transfer.progress.count', {
    processedCount: formatNumber(processedCount),
    rowCount: formatNumber(rowCount),
  });
  return (
    <View style={styles.container}>
      <View>
        <EmptyState artwork="search" title={t('transfer.progress.title')} message={label} />
      </View>
      <View accessible role="progressbar" aria-label={label} style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * processedCount) / rowCount}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center', paddingBottom: spacing.xxl * 3 },
  track: {
    height: 8,
    marginHorizontal: spacing.xxl * 2,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  bar: { minWidth: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
