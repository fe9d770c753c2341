import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { useStartImport } from '@/api/bookmarkImports';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { showErrorToast } from '@/utils/toast';

const MAX_FILE_BYTES = 30 * 1024 * 1024;

const sources = ['takeout', 'myMaps', 'other'] as const;

export function ImportCard(): ReactElement {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const startImport = useStartImport();

  async function chooseFile(): Promise<void> {
    const file = await documents.pick();
    if (!file) return;
    if (file.byteCount > MAX_FILE_BYTES) showErrorToast(t('transfer.import.tooLarge'));
    else startImport.mutate(file, { onSuccess: ({ id }) => router.push(`/import/${id}`) });
  }

  return (
    <Card>
      <View style={styles.heading}>
        <ArtworkTile name="bookmark" size={56} />
        <View style={styles.texts}>
          <Text variant="section" role="heading">
            {t('transfer.import.title')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('transfer.import.message')}
          </Text>
        </View>
      </View>
      <Divider />
      {sources.map((source) => (
        <View key={source}>
          <Text variant="control">{t(`transfer.sources.${source}.name`)}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`transfer.sources.${source}.steps`)}
          </Text>
        </View>
      ))}
      <ErrorBanner error={startImport.error} />
      <Button
        label={t('transfer.import.choose')}
        icon="document-outline"
        isBusy={startImport.isPending}
        onPress={chooseFile}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
