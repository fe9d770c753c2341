import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useRecoveredPhotos } from '@/hooks/usePhotoRecovery';

interface AvatarFieldProps {
  user: Schemas['UserSummary'];
  /** Receives the URI of a picked photo, or null to remove the avatar. */
  onChange: (uri: string | null) => void;
}

export function AvatarField({ user, onChange }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const { openPicker, isProcessing } = usePhotoPicker();
  const handlePick = ([uri]: string[]): void => onChange(uri ?? null);
  useRecoveredPhotos(handlePick);
  return (
    <View style={styles.field}>
      <Avatar user={user} size={96} />
      <View style={styles.actions}>
        <Button
          size="small"
          variant="secondary"
          icon="camera-outline"
          label={t('people.edit.changePhoto')}
          isBusy={isProcessing}
          onPress={() => openPicker(1, handlePick)}
        />
        {user.avatarUrl !== null && (
          <Button
            size="small"
            variant="secondary"
            label={t('people.edit.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
