import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { BookmarkButton } from '@/components/bookmark/BookmarkButton';
import { AddToRouteButton } from '@/components/route/AddToRouteButton';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';

/** On a narrower phone the icon would make the labels wrap. */
const MIN_WIDTH_FOR_ICON = 375;

/** The main row of buttons, on the map's place sheet and on Place Detail. */
export function PlaceActions({ place }: { place: Schemas['Place'] }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Button
        icon={width >= MIN_WIDTH_FOR_ICON ? 'add' : undefined}
        label={t('place.saveAsPost')}
        onPress={() => router.push({ pathname: '/post/new', params: { placeId: place.id } })}
        style={styles.button}
      />
      <AddToRouteButton place={place} style={styles.button} />
      <BookmarkButton place={place} variant="filled" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
