import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { answerConfirmation, useOverlayStore } from '@/stores/overlayStore';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmation = useOverlayStore((overlays) => overlays.confirmation);
  if (!confirmation) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={confirmation.title}
      onRequestClose={() => answerConfirmation(false)}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View
          testID="confirmation"
          onAccessibilityEscape={() => answerConfirmation(false)}
          style={styles.dialog}
        >
          <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <Text variant="section" role="heading">
              {confirmation.title}
            </Text>
            <Text color="secondaryText">{confirmation.message}</Text>
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={confirmation.cancelLabel ?? t('common.cancel')}
              onPress={() => answerConfirmation(false)}
              style={styles.action}
            />
            <Button
              variant={confirmation.isDestructive ? 'destructive' : 'primary'}
              label={confirmation.confirmLabel}
              onPress={() => answerConfirmation(true)}
              style={styles.action}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    margin: spacing.xl,
    gap: spacing.gutter,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
}));
