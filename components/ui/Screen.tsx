import { createContext, type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { useRefreshControl } from './useRefreshControl';

/** The height of the screen's footer above the home indicator, which `ScreenFooter` reports to `ScreenBody`. */
const FooterContext = createContext({ footerHeight: 0, setFooterHeight: (_height: number): void => {} });

/** Leaves room below the caret for a field's counter and error. */
const CARET_MARGIN = 56;

interface ScreenProps {
  /** Lets a map or photo extend under the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

export function Screen({ isFullBleed, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FooterContext value={{ footerHeight, setFooterHeight }}>
      <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>{children}</View>
    </FooterContext>
  );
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
  const { footerHeight } = use(FooterContext);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + CARET_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.screen}
      contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + spacing.xl }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface ScreenFooterProps extends ScreenSectionProps {
  /** For a long body, whose last visible heading would otherwise seem to belong to the footer. */
  hasDivider?: boolean;
}

/** The primary action, fixed above the home indicator and the keyboard. */
export function ScreenFooter({ hasDivider, style, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { setFooterHeight } = use(FooterContext);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}
    >
      <View
        style={[
          styles.footer,
          hasDivider && styles.divider,
          { paddingBottom: insets.bottom + spacing.md },
          style,
        ]}
      >
        {children}
      </View>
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
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
