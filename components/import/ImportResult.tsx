import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useResolveRow } from '@/api/bookmarkImports';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

import { RowResolutionSheet } from './RowResolutionSheet';
import { UnresolvedRow } from './UnresolvedRow';
import { useImportSummary } from './useImportSummary';

/** The counts of a finished import, and the rows that the user can resolve. */
export function ImportResult({
  bookmarkImport,
}: {
  bookmarkImport: Schemas['BookmarkImport'];
}): ReactElement {
  const { t } = useTranslation();
  const { id, status, importedCount, duplicateCount, unresolvedRows } = bookmarkImport;
  const isComplete = unresolvedRows.length === 0;
  const summary = useImportSummary()(bookmarkImport);
  const resolveRow = useResolveRow(id);
  const [searchedRow, setSearchedRow] = useState<Schemas['UnresolvedRow']>();
  const busyRowNumber = resolveRow.isPending ? resolveRow.variables.rowNumber : undefined;

  const savedMessage = isComplete && importedCount > 0 ? t('transfer.result.saved') : undefined;
  const message =
    duplicateCount > 0
      ? t('transfer.result.duplicates', { duplicateCount: formatNumber(duplicateCount) })
      : savedMessage;
  const header = (
    <>
      <EmptyState
        artwork="map"
        isCompact={!isComplete}
        title={summary}
        message={message}
        secondaryAction={
          isComplete
            ? { label: t('transfer.result.another'), onPress: () => router.dismissTo('/import') }
            : undefined
        }
      />
      {status === 'failed' && (
        <Banner tone="warning" message={t('transfer.result.failed')} style={styles.banner} />
      )}
    </>
  );

  return (
    <>
      {isComplete ? (
        header
      ) : (
        <FlashList
          data={unresolvedRows}
          keyExtractor={(row) => String(row.rowNumber)}
          ListHeaderComponent={header}
          renderItem={({ item: row }) => (
            <UnresolvedRow
              row={row}
              isBusy={row.rowNumber === busyRowNumber}
              onFind={() => setSearchedRow(row)}
              onSkip={() => resolveRow.mutate({ rowNumber: row.rowNumber, resolution: { placeId: null } })}
            />
          )}
        />
      )}
      <ScreenFooter>
        <Button label={t('transfer.result.showMap')} onPress={() => router.dismissTo('/?layer=own')} />
      </ScreenFooter>
      {searchedRow && (
        <RowResolutionSheet
          row={searchedRow}
          onResolve={(resolution) => resolveRow.mutate({ rowNumber: searchedRow.rowNumber, resolution })}
          onClose={() => setSearchedRow(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
