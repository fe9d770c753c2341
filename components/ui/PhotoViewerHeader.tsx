import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Badge } from './Badge';
import { IconButton } from './IconButton';

interface PhotoViewerHeaderProps {
  index: number;
  count: number;
  onClose: () => void;
}

export function PhotoViewerHeader({ index, count, onClose }: PhotoViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton
        icon="close"
        color="onMedia"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={{ backgroundColor: colors.scrim }}
      />
      {count > 1 && <Badge tone="media" label={`${index + 1} / ${count}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
