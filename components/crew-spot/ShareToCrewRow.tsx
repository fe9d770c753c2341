import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOwnCrews } from '@/api/crews';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';

import { ShareSpotSheet } from './ShareSpotSheet';

interface CrewChoicesProps {
  onChoose: (crewId: string) => void;
  onClose: () => void;
}

function CrewChoices({ onChoose, onClose }: CrewChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useOwnCrews();
  const crews = data?.filter(({ viewerState }) => viewerState === 'active');
  if (!crews)
    return error ? <ErrorState isCompact error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={2} />;

  function browseCrews(): void {
    onClose();
    router.dismissTo('/crews');
  }

  if (crews.length === 0) {
    return (
      <EmptyState
        isCompact
        artwork="bento"
        title={t('crew.own.emptyTitle')}
        message={t('crew.own.emptyMessage')}
        action={{ label: t('crew.own.browse'), onPress: browseCrews }}
      />
    );
  }
  return (
    <View>
      {crews.map(({ id, name, memberCount }) => (
        <ListRow
          key={id}
          icon="people-outline"
          label={name}
          description={t('crew.memberCount', { count: memberCount })}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}

/** For a place that everyone can find; the server refuses any other. */
export function ShareToCrewRow({ place }: { place: Schemas['Place'] }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [crewId, setCrewId] = useState<string>();
  const closeChoices = (): void => setIsChoosing(false);
  return (
    <>
      <ListRow
        icon="paper-plane-outline"
        label={t('crew.spots.shareToCrew')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('crew.spots.shareToCrew')} onClose={closeChoices}>
          <CrewChoices
            onChoose={(id) => {
              closeChoices();
              setCrewId(id);
            }}
            onClose={closeChoices}
          />
        </Sheet>
      )}
      {crewId && <ShareSpotSheet place={place} crewId={crewId} onClose={() => setCrewId(undefined)} />}
    </>
  );
}
