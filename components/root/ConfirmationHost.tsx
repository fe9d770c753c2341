import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { answerConfirmation, useOverlayStore } from '@/stores/overlayStore';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <View style={styles.scrim}>
        <View testID="confirmation" style={styles.dialog}>
          <Text variant="section" role="heading">
            {confirmation.title}
          </Text>
          <Text color="secondaryText">{confirmation.message}</Text>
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
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.scrim },
  dialog: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
}));
