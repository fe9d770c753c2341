import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareDownload } from '@/api/downloads';
import { ListRow } from '@/components/ui/ListRow';

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation();
  const { mutate: shareDownload, isPending } = useShareDownload();
  return (
    <ListRow
      icon="download-outline"
      trailingIcon="share-outline"
      label={t('account.download.label')}
      description={t(isPending ? 'account.download.pending' : 'account.download.description')}
      onPress={() => {
        if (!isPending)
          shareDownload({ path: '/me/data.zip', fileName: 'platepin-data.zip', mimeType: 'application/zip' });
      }}
    />
  );
}
