import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
  /** The control whose corner shows the count. Its accessibility label must state the count too. */
  children: ReactNode;
}

export function CountBadge({ count, style, children }: CountBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={style}>
      {children}
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" color="onAccent" allowFontScaling={false} style={styles.count}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  count: { fontSize: 11, fontWeight: '700' },
}));
