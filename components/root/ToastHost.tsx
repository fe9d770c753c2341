import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { NotificationToast } from '@/components/notification/NotificationToast';
import { Banner } from '@/components/ui/Banner';
import { floatingShadow, sizes, spacing } from '@/constants/theme';

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.gutter, boxShadow: floatingShadow },
});

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const toastRenderers: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && text1 ? (
      <Banner tone="inverse" icon="checkmark-circle" message={text1} style={styles.toast} />
    ) : null,
  notification: ({ text1, text2, isVisible, onPress }) =>
    isVisible && text1 ? <NotificationToast title={text1} body={text2} onPress={onPress} /> : null,
  error: ({ text1, isVisible }) =>
    isVisible && text1 ? <Banner tone="error" message={text1} style={styles.toast} /> : null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // Below the header, whose buttons it would otherwise cover.
  return <Toast config={toastRenderers} topOffset={insets.top + sizes.button + spacing.xs} />;
}
