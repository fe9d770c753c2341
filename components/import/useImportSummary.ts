import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { formatNumber } from '@/utils/format';

/** Returns a function that gives "1 imported, 2 need a location". */
export function useImportSummary(): (bookmarkImport: Schemas['BookmarkImportSummary']) => string {
  const { t } = useTranslation();
  return ({ status, importedCount, unresolvedCount }) => {
    if (status === 'running') return t('transfer.progress.title');
    const imported = t('transfer.result.imported', { importedCount: formatNumber(importedCount) });
    return unresolvedCount > 0
      ? `${imported}, ${t('transfer.result.unresolved', { count: unresolvedCount })}`
      : imported;
  };
}
