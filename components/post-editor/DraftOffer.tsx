import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { requestConfirmation } from '@/stores/overlayStore';
import type { SavedDraft } from '@/stores/postEditorStore';
import { formatNamePair } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

interface DraftOfferProps {
  draft: SavedDraft;
  onRestore: () => void;
  onDiscard: () => void;
}

export function DraftOffer({ draft: { values }, onRestore, onDiscard }: DraftOfferProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [place, ...otherPlaces] = values.places;
  const summary = joinMetadata(
    place && formatNamePair(place, language),
    otherPlaces.length > 0 && t('content.morePlaces', { count: otherPlaces.length }),
    ...values.dishes,
    values.body,
  );

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('postEditor.draft.discardTitle'),
      message: t('postEditor.draft.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View style={styles.offer}>
      <Text variant="bodyStrong">{t('postEditor.draft.title')}</Text>
      {summary ? (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {summary}
        </Text>
      ) : null}
      <View style={styles.actions}>
        <Button size="small" label={t('postEditor.draft.restore')} onPress={onRestore} />
        <Button size="small" variant="text" label={t('postEditor.draft.discard')} onPress={confirmDiscard} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: { gap: 2, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.accentTint },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
}));
