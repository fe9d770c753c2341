import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookmarkImports } from '@/api/bookmarkImports';
import { ExportSection } from '@/components/import/ExportSection';
import { ImportCard } from '@/components/import/ImportCard';
import { useImportSummary } from '@/components/import/useImportSummary';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';

export default function ImportExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: imports = [] } = useBookmarkImports();
  const getSummary = useImportSummary();
  return (
    <Screen>
      <Header title={t('transfer.title')} />
      <ScreenBody>
        <ImportCard />
        <ExportSection />
        {imports.length > 0 && (
          <SettingsSection title={t('transfer.recent')}>
            {imports.map((bookmarkImport) => (
              <ListRow
                key={bookmarkImport.id}
                icon="document-text-outline"
                label={bookmarkImport.fileName}
                description={getSummary(bookmarkImport)}
                onPress={() => router.push(`/import/${bookmarkImport.id}`)}
              />
            ))}
          </SettingsSection>
        )}
      </ScreenBody>
    </Screen>
  );
}
