import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCrewSpots } from '@/api/crewSpots';
import type { Schemas } from '@/api/types';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNamePair } from '@/utils/labels';

const MAX_SUGGESTION_COUNT = 5;

interface SpotSuggestionsProps {
  crewId: string;
  onPick: (place: Schemas['Place']) => void;
}

/** The crew's spots with the most votes. */
export function SpotSuggestions({ crewId, onPick }: SpotSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: spots = [] } = useCrewSpots(crewId);
  if (spots.length === 0) return null;
  const suggestions = [...spots]
    .sort((first, second) => second.voteCount - first.voteCount)
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Field label={t('outing.form.spots')}>
      <ChipGroup>
        {suggestions.map(({ place }) => (
          <Chip key={place.id} label={formatNamePair(place, language)} onPress={() => onPick(place)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
