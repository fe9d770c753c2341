import type { ReactElement } from 'react';

import type { Crew } from '@/api/crews';

export interface CrewSectionProps {
  crew: Crew;
  /** The overview and the section switch, which scroll with the section's list. */
  header: ReactElement;
}
