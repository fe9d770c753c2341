import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoryDraft } from '@/api/stories';
import type { Schemas } from '@/api/types';
import { LinkedPlaces } from '@/components/content/LinkedPlaces';
import { usePhotoViewer } from '@/components/content/usePhotoViewer';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import { StoryBody } from './StoryBody';

const NO_PHOTOS: Schemas['Photo'][] = [];

interface StoryArticleProps {
  story: Omit<StoryDraft, 'id'> & { photos?: Schemas['Photo'][] };
  byline?: ReactNode;
}

/** A story as the reader and the editor's preview show it. */
export function StoryArticle({
  story: { title, body, places, photos = NO_PHOTOS },
  byline,
}: StoryArticleProps): ReactElement {
  const { t } = useTranslation();
  const { openPhoto, viewer } = usePhotoViewer(photos);
  return (
    <View style={styles.article}>
      {title !== '' && (
        <Text variant="title" role="heading" selectable>
          {title}
        </Text>
      )}
      {byline}
      <StoryBody body={body} photos={photos} onPhotoPress={openPhoto} />
      {places.length > 0 && (
        <View style={styles.places}>
          <Section title={t('story.places')}>
            <LinkedPlaces places={places} />
          </Section>
        </View>
      )}
      {viewer}
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.lg },
  places: { marginTop: spacing.md },
});
