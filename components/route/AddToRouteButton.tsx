import { useIsFocused } from '@react-navigation/native';
import { router, useFocusEffect, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Schemas } from '@/api/types';
import { useOwnPlace } from '@/components/place/useOwnPlace';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { requestConfirmation } from '@/stores/overlayStore';

import { RouteChoices } from './RouteChoices';
import { createStop } from './stops';

interface AddToRouteButtonProps {
  place: Schemas['Place'];
  style?: StyleProp<ViewStyle>;
}

export function AddToRouteButton({ place, style }: AddToRouteButtonProps): ReactElement {
  const { t } = useTranslation();
  const returnTo = usePathname();
  const isFocused = useIsFocused();
  const ownPlace = useOwnPlace(place.id);
  // It stays set during a visit to the post editor, so that the sheet opens once the place has a post.
  const [requestedPlaceId, setRequestedPlaceId] = useState<string>();
  const hasPost = Boolean(ownPlace?.visits.length);
  const stop = ownPlace && createStop(ownPlace);
  const closeSheet = (): void => setRequestedPlaceId(undefined);

  // The member left the editor without saving.
  useFocusEffect(
    useLatestCallback(() => {
      if (!hasPost) closeSheet();
    }),
  );

  async function handlePress(): Promise<void> {
    if (!hasPost) {
      const isConfirmed = await requestConfirmation({
        title: t('route.add.postFirstTitle'),
        message: t('route.add.postFirstMessage'),
        confirmLabel: t('route.add.postFirstConfirm'),
      });
      if (!isConfirmed) return;
      router.push({ pathname: '/post/new', params: { placeId: place.id, returnTo } });
    }
    setRequestedPlaceId(place.id);
  }

  return (
    <>
      <Button variant="secondary" label={t('route.add.action')} onPress={handlePress} style={style} />
      {requestedPlaceId === place.id && hasPost && isFocused && (
        <Sheet title={t('route.add.action')} onClose={closeSheet}>
          {stop ? (
            <RouteChoices stop={stop} onDone={closeSheet} />
          ) : (
            <EmptyState
              isCompact
              artwork="route"
              title={t('route.add.waitingTitle')}
              message={t('route.add.waitingMessage')}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
