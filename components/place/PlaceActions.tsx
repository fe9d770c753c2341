import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isLocalPlace } from '@/api/postDraft';
import type { Schemas } from '@/api/types';
import { BookmarkButton } from '@/components/bookmark/BookmarkButton';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';

interface PlaceActionsProps {
  place: Schemas['Place'];
  /** Further buttons, before the bookmark. */
  children?: ReactNode;
}

/** The main row of buttons, on the map's place sheet and on Place Detail. */
export function PlaceActions({ place, children }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        icon="add"
        label={t('place.saveAsPost')}
        onPress={() => router.push({ pathname: '/post/new', params: { placeId: place.id } })}
        style={styles.primary}
      />
      {children}
      {!isLocalPlace(place) && <BookmarkButton place={place} variant="filled" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  primary: { flex: 1 },
});
