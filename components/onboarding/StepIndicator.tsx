import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export function StepIndicator({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      style={styles.bars}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.bar, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  bar: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
