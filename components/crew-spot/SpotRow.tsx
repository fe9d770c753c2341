import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CrewSpot, useRemoveSpot } from '@/api/crewSpots';
import { PlaceRow } from '@/components/place/PlaceRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { type MenuAction, requestConfirmation, showActionMenu } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';

import { ShareSpotSheet } from './ShareSpotSheet';
import { SpotDetails } from './SpotDetails';

export function SpotRow({ spot, isOwner }: { spot: CrewSpot; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const { crewId, placeId, place } = spot;
  // A spot instead of a flag, because the list recycles this row for other spots.
  const [editedSpot, setEditedSpot] = useState<CrewSpot>();
  const isAuthor = useSessionStore(({ session }) => session?.userId === spot.addedBy?.id);
  const removeSpot = useRemoveSpot(spot);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('crew.spots.remove.title'),
      message: t('crew.spots.remove.message'),
      confirmLabel: t('crew.spots.remove.label'),
      isDestructive: true,
    });
    if (isConfirmed) removeSpot.mutate();
  }

  function openMenu(): void {
    const actions: MenuAction[] = [
      {
        label: t('outing.planHere'),
        icon: 'calendar-outline',
        onPress: () => router.push({ pathname: '/outing/new', params: { crewId, placeId } }),
      },
    ];
    if (isAuthor)
      actions.push({
        label: t('crew.spots.editNote'),
        icon: 'create-outline',
        onPress: () => setEditedSpot(spot),
      });
    if (isAuthor || isOwner) {
      actions.push({
        label: t('crew.spots.remove.label'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: confirmRemoval,
      });
    }
    showActionMenu({ title: place.nameOriginal, actions });
  }

  return (
    <Card style={{ gap: spacing.xs, marginHorizontal: spacing.gutter, marginBottom: spacing.md }}>
      <PlaceRow
        place={place}
        onPress={() => router.push(`/place/${placeId}`)}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            color="secondaryText"
            accessibilityLabel={t('crew.spots.options', { name: place.nameOriginal })}
            onPress={openMenu}
          />
        }
        style={{ paddingHorizontal: 0, paddingTop: 0, marginRight: -spacing.sm }}
      />
      <SpotDetails spot={spot} />
      {editedSpot && (
        <ShareSpotSheet
          place={editedSpot.place}
          crewId={crewId}
          isEditing
          onClose={() => setEditedSpot(undefined)}
        />
      )}
    </Card>
  );
}
