import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { Field } from '@/components/ui/Field';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useRecoveredPhotos } from '@/hooks/usePhotoRecovery';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

interface SnapPhotoFieldProps {
  /** Empty without a photo. */
  url: string;
  error?: string;
  onChange: (url: string) => void;
}

export function SnapPhotoField({ url, error, onChange }: SnapPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { openPicker, isProcessing } = usePhotoPicker();
  const handlePick = ([uri = url]: string[]): void => onChange(uri);
  useRecoveredPhotos(handlePick);
  return (
    <Field error={error}>
      <Touchable
        aria-label={t(url ? 'snap.changePhoto' : 'snap.addPhoto')}
        disabled={isProcessing}
        onPress={() => openPicker(1, handlePick)}
        style={styles.frame}
      >
        {url ? (
          <>
            <Photo url={url} style={StyleSheet.absoluteFill} />
            <Badge tone="media" icon="camera-outline" label={t('snap.changePhoto')} style={styles.badge} />
          </>
        ) : (
          <>
            <Artwork name="camera" size={84} />
            <Text variant="section">{t('snap.addPhoto')}</Text>
            <Text color="secondaryText" isCentered>
              {t('snap.photoHint')}
            </Text>
          </>
        )}
        {isProcessing && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accent}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  badge: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
