import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { MiniMap } from '@/components/map/MiniMap';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { languages } from '@/constants/languages';
import { formatDistance } from '@/utils/format';
import { getDistanceM } from '@/utils/geo';

function Change({
  label,
  value,
  currentValue,
}: {
  label: string;
  value: string;
  currentValue?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
      {currentValue ? (
        <Text variant="caption" color="secondaryText">
          {t('curator.suggestions.current', { value: currentValue })}
        </Text>
      ) : null}
    </View>
  );
}

export function SuggestedChanges({
  place,
  correction,
}: Pick<Schemas['PlaceSuggestion'], 'place' | 'correction'>): ReactElement {
  const { t } = useTranslation();
  const { nameOriginal, nameTranslations = {}, position, isClosed } = correction;
  const formatStatus = (isPlaceClosed: boolean): string =>
    t(isPlaceClosed ? 'correction.closed' : 'correction.open');
  const artwork = getCategoryArtwork(place.categoryIds);
  return (
    <>
      {nameOriginal !== undefined && (
        <Change label={t('correction.name')} value={nameOriginal} currentValue={place.nameOriginal} />
      )}
      {languages
        .filter((language) => language in nameTranslations)
        .map((language) => (
          <Change
            key={language}
            label={t(`correction.inLanguage.${language}`, { label: t('correction.translation') })}
            value={nameTranslations[language] || t('curator.suggestions.automatic')}
            currentValue={place.nameTranslations[language]}
          />
        ))}
      {isClosed !== undefined && (
        <Change
          label={t('correction.status')}
          value={formatStatus(isClosed)}
          currentValue={formatStatus(place.isClosed)}
        />
      )}
      {position && (
        <>
          <Change
            label={t('correction.position')}
            value={t('curator.suggestions.moved', {
              distance: formatDistance(getDistanceM(place, position)),
            })}
          />
          <MiniMap
            hasPath
            places={[place, position].map(({ lat, lng }, index) => ({
              coordinate: { lat, lng },
              artwork,
              accessibilityLabel: String(index + 1),
            }))}
          />
        </>
      )}
    </>
  );
}
