import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** A callback is undefined where the sequence ends. */
export interface SnapNavigation {
  onPrevious?: () => void;
  onNext?: () => void;
}

function createFlingGesture(direction: Directions, onFling?: () => void) {
  return Gesture.Fling()
    .direction(direction)
    .enabled(onFling !== undefined)
    .runOnJS(true)
    .onStart(() => onFling?.());
}

/** Moves between snaps by a swipe on `children`, or by the arrows at its sides. */
export function SnapPager({
  onPrevious,
  onNext,
  children,
}: SnapNavigation & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const gesture = Gesture.Race(
    createFlingGesture(Directions.RIGHT, onPrevious),
    createFlingGesture(Directions.LEFT, onNext),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.pager}>
        {children}
        {onPrevious && (
          <IconButton
            icon="chevron-back"
            color="onMedia"
            accessibilityLabel={t('snap.previous')}
            onPress={onPrevious}
            style={[styles.arrow, { left: spacing.sm }]}
          />
        )}
        {onNext && (
          <IconButton
            icon="chevron-forward"
            color="onMedia"
            accessibilityLabel={t('snap.next')}
            onPress={onNext}
            style={[styles.arrow, { right: spacing.sm }]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: { flex: 1 },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -sizes.touchTarget / 2,
    backgroundColor: colors.scrim,
  },
}));
