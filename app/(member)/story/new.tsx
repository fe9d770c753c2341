import type { ReactElement } from 'react';

import { useStoryDraft } from '@/api/storyDraft';
import { NewStoryEditor } from '@/components/story/NewStoryEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function NewStoryScreen(): ReactElement {
  return <QueryScreen query={useStoryDraft()}>{(draft) => <NewStoryEditor draft={draft} />}</QueryScreen>;
}
