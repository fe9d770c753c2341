import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useTagLabels } from '@/hooks/useLabels';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { getLabel } from '@/utils/labels';
import { formatOpeningHours } from '@/utils/openingHours';

function Fact({
  icon,
  label,
  children,
}: {
  icon: IconName;
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} color="secondaryText" />
      <View style={styles.fill}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        {children}
      </View>
    </View>
  );
}

function OpeningHours({ value }: { value: string }): ReactElement[] {
  const { t } = useTranslation();
  return formatOpeningHours(value, t).map(({ days, hours }, index) => (
    <View key={index} style={styles.hoursRow}>
      {days !== null && <Text style={styles.days}>{days}</Text>}
      <Text style={styles.fill}>{hours.join('\n')}</Text>
    </View>
  ));
}

function WebsiteLink({ url }: { url: string }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" hitSlop={spacing.md} onPress={() => openUrl(url)}>
      <Text color="accent" numberOfLines={1}>
        {url.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
      </Text>
    </Touchable>
  );
}

/** The facts that the place's source has; an unknown one is left out. */
export function PlaceFacts({ place }: { place: Schemas['Place'] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getTagLabels = useTagLabels();
  const { address, branch, openingHours, cuisines, diets, website } = place;
  return (
    <>
      {address !== '' && (
        <Fact icon="location-outline" label={t('placeDetail.address')}>
          <Text selectable>{address}</Text>
        </Fact>
      )}
      {branch && (
        <Fact icon="storefront-outline" label={t('placeDetail.branch')}>
          <Text>{branch}</Text>
        </Fact>
      )}
      {openingHours && (
        <Fact icon="time-outline" label={t('placeDetail.hours.title')}>
          <OpeningHours value={openingHours} />
        </Fact>
      )}
      {cuisines.length > 0 && (
        <Fact icon="restaurant-outline" label={t('placeDetail.cuisine')}>
          <Text>{cuisines.map(({ labels }) => getLabel(labels, language)).join(' · ')}</Text>
        </Fact>
      )}
      {diets.length > 0 && (
        <Fact icon="leaf-outline" label={t('placeDetail.diets')}>
          {diets.map(({ id, source }) => (
            <Text key={`${id}/${source}`}>
              {t(`placeDetail.dietSource.${source}`, { diet: getTagLabels([id])[0] ?? id })}
            </Text>
          ))}
        </Fact>
      )}
      {website && (
        <Fact icon="globe-outline" label={t('placeDetail.website')}>
          <WebsiteLink url={website} />
        </Fact>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  hoursRow: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  days: { width: '40%', fontWeight: '500' },
});
