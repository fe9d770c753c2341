import type { ReactElement } from 'react';

import { FestivalEditor } from '@/components/curator/FestivalEditor';

export default function NewFestivalScreen(): ReactElement {
  return <FestivalEditor />;
}
