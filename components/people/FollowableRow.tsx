import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import { useTagList } from '@/hooks/useLabels';

import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';
import { useTasteMatchLabel } from './useTasteMatchLabel';

interface FollowableRowProps {
  person: Schemas['Person'];
  /** Replaces the Follow button. */
  children?: ReactNode;
}

/** A member with their taste match, or their tastes when the match is weak. */
export function FollowableRow({ person, children }: FollowableRowProps): ReactElement {
  const getTasteMatchLabel = useTasteMatchLabel();
  const tastes = useTagList(person.tasteTags.slice(0, 3));
  const caption = getTasteMatchLabel(person.id, person.tasteMatch) ?? tastes;
  return (
    <PersonRow user={person} caption={caption}>
      {children ?? <FollowButton person={person} />}
    </PersonRow>
  );
}
