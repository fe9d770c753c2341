import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface UnresolvedRowProps {
  row: Schemas['UnresolvedRow'];
  isBusy: boolean;
  onFind: () => void;
  onSkip: () => void;
}

export function UnresolvedRow({ row, isBusy, onFind, onSkip }: UnresolvedRowProps): ReactElement {
  const { t } = useTranslation();
  const name = row.name || t('transfer.row.unnamed', { rowNumber: row.rowNumber });
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {row.address || t(`transfer.reasons.${row.reason}`)}
        </Text>
        {row.note !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {row.note}
          </Text>
        )}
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2, marginRight: spacing.sm },
});
