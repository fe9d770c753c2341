import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useStory } from '@/api/stories';
import { AuthorRow } from '@/components/content/AuthorRow';
import { ContentScreen } from '@/components/content/ContentScreen';
import { StoryArticle } from '@/components/story/StoryArticle';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDay } from '@/utils/format';

export default function StoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  return (
    <QueryScreen query={useStory(id)}>
      {(story) => (
        <ContentScreen targetType="story" content={story} title={story.title}>
          <StoryArticle
            story={story}
            byline={<AuthorRow author={story.author} caption={formatDay(story.createdAt, language)} />}
          />
        </ContentScreen>
      )}
    </QueryScreen>
  );
}
