import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { MapPadding } from '@/adapters/map';
import type { Route } from '@/api/routes';
import type { useSharedContent } from '@/api/shareLinks';
import type { Schemas } from '@/api/types';
import { PlacesMap } from '@/components/place/PlacesMap';
import { MapPanelScreen } from '@/components/route/MapPanelScreen';
import { RouteCard } from '@/components/route/RouteCard';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { PagedList } from '@/components/ui/PagedList';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { SignInFooter } from './GatedControls';
import { SharedPinRow } from './SharedPinRow';
import type { MemberGate } from './useMemberGate';

const sections = ['places', 'routes'] as const;

interface SharedMapProps {
  content: Schemas['SharedContent'];
  query: ReturnType<typeof useSharedContent>;
  gate: MemberGate;
  onRoutePress: (routeId: string) => void;
}

export function SharedMap({
  content: { owner, pins, pinCount = pins.length, routes },
  query,
  gate,
  onRoutePress,
}: SharedMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [section, setSection] = useState<(typeof sections)[number]>('places');
  const places = pins.map(({ place }) => place);

  const renderMap = (padding: Partial<MapPadding>): ReactElement => (
    <PlacesMap places={places} padding={padding} onPlacePress={({ id }) => gate.openScreen(`/place/${id}`)} />
  );
  const header = (
    <View style={styles.header}>
      <Touchable onPress={() => gate.openScreen(`/user/${owner.id}`)} style={styles.owner}>
        <Avatar user={owner} size={48} />
        <View style={styles.fill}>
          <Text variant="section">{t('share.viewer.title', { name: owner.displayName })}</Text>
          <Text variant="caption" color="secondaryText">
            {t('share.viewer.placeCount', { count: pinCount })}
          </Text>
        </View>
        {query.isFetchingNextPage && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        )}
      </Touchable>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />}
      {routes.length > 0 && (
        <Segments
          options={sections.map((value) => ({ value, label: t(`share.viewer.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      )}
    </View>
  );

  return (
    <MapPanelScreen renderMap={pins.length > 0 ? renderMap : undefined} onBackPress={gate.navigateBack}>
      <View style={styles.fill}>
        <PagedList<Schemas['SharedPin'] | Route>
          query={{
            error: query.isFetchNextPageError ? null : query.error,
            refetch: query.refetch,
            data: section === 'routes' && routes.length > 0 ? routes : pins,
          }}
          getKey={(item) => ('place' in item ? item.place.id : item.id)}
          getItemType={(item) => ('place' in item ? 'pin' : 'route')}
          renderItem={(item) =>
            'place' in item ? (
              <SharedPinRow pin={item} gate={gate} />
            ) : (
              <RouteCard route={item} onPress={() => onRoutePress(item.id)} />
            )
          }
          ListHeaderComponent={header}
          emptyState={<EmptyState artwork="map" title={t('share.viewer.noPlaces')} />}
        />
      </View>
      {!gate.isMember && <SignInFooter gate={gate} />}
    </MapPanelScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.gutter, paddingBottom: spacing.md },
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
