import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareDownload } from '@/api/downloads';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { ListRow } from '@/components/ui/ListRow';

const formats = [
  { extension: 'geojson', mimeType: 'application/geo+json', icon: 'code-slash-outline' },
  { extension: 'kml', mimeType: 'application/vnd.google-earth.kml+xml', icon: 'earth-outline' },
] as const;

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const { mutate: shareDownload, isPending, variables } = useShareDownload();
  return (
    <SettingsSection title={t('transfer.export.title')}>
      {formats.map(({ extension, mimeType, icon }) => (
        <ListRow
          key={extension}
          icon={icon}
          trailingIcon="share-outline"
          label={t(`transfer.export.${extension}.label`)}
          description={t(
            isPending && variables.mimeType === mimeType
              ? 'transfer.export.preparing'
              : `transfer.export.${extension}.description`,
          )}
          onPress={() => {
            if (!isPending)
              shareDownload({
                path: `/me/map.${extension}`,
                fileName: `platepin-map.${extension}`,
                mimeType,
              });
          }}
        />
      ))}
    </SettingsSection>
  );
}
