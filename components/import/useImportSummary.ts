import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { formatNumber } from '@/utils/format';

/** Returns a function that gives "1 imported, 2 need a location". */
export function useImportSummary(): (bookmarkImport: Schemas['BookmarkImportSummary']) => string {
  const { t } = useTranslation();
  return ({ status, importedCount, unresolvedCount }) => {
    if (status === 'running') return t('transfer.progress.title');
    const counts = {
      importedCount: formatNumber(importedCount),
      unresolvedCount: formatNumber(unresolvedCount),
    };
    if (unresolvedCount > 0) return t('transfer.result.unresolved', { ...counts, count: unresolvedCount });
    return importedCount > 0 ? t('transfer.result.imported', counts) : t('transfer.result.nothingNew');
  };
}
