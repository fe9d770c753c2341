import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, floatingShadow, radii, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  /** `floating` sits over a map or photo; `filled` stands in a row of buttons. */
  variant?: 'plain' | 'floating' | 'filled' | 'accent';
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  size = 24,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={size} color={color ?? (variant === 'accent' ? 'onAccent' : 'text')} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  floating: { backgroundColor: colors.raised, boxShadow: floatingShadow },
  filled: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  accent: { backgroundColor: colors.accent },
}));
