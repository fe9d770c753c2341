import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEditorSnapshot } from '@/api/editing';
import { useStory } from '@/api/stories';
import { AuthorOnly } from '@/components/content/AuthorOnly';
import { PublishedStoryEditor } from '@/components/story/PublishedStoryEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function EditStoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEditorSnapshot(useStory(id))}>
      {(story) => (
        <AuthorOnly authorId={story.authorId}>
          <PublishedStoryEditor story={story} />
        </AuthorOnly>
      )}
    </QueryScreen>
  );
}
