import type { ReactElement, ReactNode, Ref } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  /** Lets a map or photo extend under the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

export function Screen({ isFullBleed, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>{children}</View>;
}

interface ScreenSectionProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface ScreenBodyProps extends ScreenSectionProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** Scrolling content with the gutter. It keeps a focused field above the keyboard and the footer. */
export function ScreenBody({ ref, style, onRefresh, children }: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={sizes.button * 2 + spacing.lg}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.screen}
      contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + spacing.xl }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The primary action, fixed above the home indicator and the keyboard. */
export function ScreenFooter({ style, children }: ScreenSectionProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flexGrow: 1, gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
