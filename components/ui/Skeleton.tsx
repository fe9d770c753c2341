import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const pulseAnimation = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Wraps the blocks of one loading state: it pulses them and announces the loading once. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.control,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
}

/** Rows of a thumbnail and two lines. */
export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={56} height={56} />
          <View style={styles.lines}>
            <SkeletonBlock width="72%" />
            <SkeletonBlock width="46%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

export function CardsSkeleton({ height = 160 }: { height?: number }): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <SkeletonBlock key={index} height={height} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

/** A cover, a title and a paragraph. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={220} radius={radii.card} />
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
