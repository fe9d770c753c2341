import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { BookmarkButton } from '@/components/bookmark/BookmarkButton';
import { AddToRouteButton } from '@/components/route/AddToRouteButton';
import { Button } from '@/components/ui/Button';
import { sizes, spacing } from '@/constants/theme';

import { useIsNarrow } from './useIsNarrow';

/** The main row of buttons, on the map's place sheet and on Place Detail. */
export function PlaceActions({ place }: { place: Schemas['Place'] }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      <Button
        icon={isNarrow ? undefined : 'add'}
        label={t('place.saveAsPost')}
        onPress={() => router.push({ pathname: '/post/new', params: { placeId: place.id } })}
        style={styles.button}
      />
      <AddToRouteButton place={place} style={styles.button} />
      <BookmarkButton
        place={place}
        variant="filled"
        style={[styles.bookmark, isNarrow && styles.narrowBookmark]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  bookmark: { height: 'auto' },
  narrowRow: { gap: 6 },
  narrowBookmark: { width: sizes.touchTarget },
});
