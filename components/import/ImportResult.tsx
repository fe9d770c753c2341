import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useResolveRow } from '@/api/bookmarkImports';
import type { Schemas } from '@/api/types';
import { PlacePickerSheet } from '@/components/place/PlacePickerSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

import { useImportSummary } from './useImportSummary';

type Row = Schemas['UnresolvedRow'];

interface UnresolvedRowProps {
  row: Row;
  isBusy: boolean;
  onFind: () => void;
  onSkip: () => void;
}

function UnresolvedRow({ row, isBusy, onFind, onSkip }: UnresolvedRowProps): ReactElement {
  const { t } = useTranslation();
  const name = row.name || t('transfer.row.unnamed', { rowNumber: row.rowNumber });
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {joinMetadata(t(`transfer.reasons.${row.reason}`), row.address)}
        </Text>
      </View>
      <Button
        size="small"
        variant="secondary"
        icon="search"
        label={t('transfer.row.find')}
        accessibilityLabel={`${t('transfer.row.find')}: ${name}`}
        isBusy={isBusy}
        onPress={onFind}
      />
      <IconButton
        icon="close"
        size={20}
        color="secondaryText"
        accessibilityLabel={t('transfer.row.skip', { name })}
        isDisabled={isBusy}
        onPress={onSkip}
      />
    </View>
  );
}

/** The counts of a finished import, and the rows that the user can resolve by search. */
export function ImportResult({
  bookmarkImport,
}: {
  bookmarkImport: Schemas['BookmarkImport'];
}): ReactElement {
  const { t } = useTranslation();
  const { id, status, duplicateCount, unresolvedRows } = bookmarkImport;
  const summary = useImportSummary()(bookmarkImport);
  const resolveRow = useResolveRow(id);
  const [searchedRow, setSearchedRow] = useState<Row>();
  const busyRowNumber = resolveRow.isPending ? resolveRow.variables.rowNumber : undefined;

  return (
    <>
      <FlashList
        data={unresolvedRows}
        keyExtractor={(row) => String(row.rowNumber)}
        ListHeaderComponent={
          <>
            <EmptyState
              artwork="map"
              isCompact={unresolvedRows.length > 0}
              title={summary}
              message={
                duplicateCount > 0
                  ? t('transfer.result.duplicates', { duplicateCount: formatNumber(duplicateCount) })
                  : undefined
              }
            />
            {status === 'failed' && (
              <Banner tone="warning" message={t('transfer.result.failed')} style={styles.banner} />
            )}
          </>
        }
        renderItem={({ item: row }) => (
          <UnresolvedRow
            row={row}
            isBusy={row.rowNumber === busyRowNumber}
            onFind={() => setSearchedRow(row)}
            onSkip={() => resolveRow.mutate({ rowNumber: row.rowNumber, placeId: null })}
          />
        )}
      />
      <ScreenFooter>
        <Button label={t('transfer.result.showMap')} onPress={() => router.dismissTo('/?layer=own')} />
      </ScreenFooter>
      {searchedRow && (
        <PlacePickerSheet
          initialText={searchedRow.name}
          center={
            searchedRow.lat === null || searchedRow.lng === null
              ? undefined
              : { lat: searchedRow.lat, lng: searchedRow.lng }
          }
          onClose={() => setSearchedRow(undefined)}
          onPick={(place) => {
            resolveRow.mutate({ rowNumber: searchedRow.rowNumber, placeId: place.id });
            setSearchedRow(undefined);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2, marginRight: spacing.sm },
  banner: { marginHorizontal: spacing.gutter },
});
