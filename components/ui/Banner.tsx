import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'neutral', icon, action, style }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon
        name={icon ?? (tone === 'error' ? 'alert-circle' : 'information-circle-outline')}
        color={foreground}
      />
      <Text variant="caption" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable hitSlop={spacing.md} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="control" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
  action: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'right' },
});
