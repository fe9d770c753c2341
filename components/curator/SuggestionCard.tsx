import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDecideSuggestion } from '@/api/curation';
import type { Schemas } from '@/api/types';
import { IconLine } from '@/components/ui/IconLine';
import { Byline } from '@/components/people/Byline';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceRow } from '@/components/place/PlaceRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatTimeAgo } from '@/utils/format';

import { SuggestedChanges } from './SuggestedChanges';

export function SuggestionCard({ suggestion }: { suggestion: Schemas['PlaceSuggestion'] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { place, correction, author, note } = suggestion;
  const { mutate, isPending, variables } = useDecideSuggestion(suggestion.id);
  return (
    <Card style={styles.card}>
      <PlaceRow place={place} onPress={() => router.push(`/place/${place.id}`)} style={styles.place} />
      <SuggestedChanges place={place} correction={correction} />
      {note !== '' && <IconLine icon="chatbox-ellipses-outline" text={note} />}
      <Byline user={author} note={formatTimeAgo(suggestion.createdAt, language)} />
      <PlaceAttribution places={[place]} />
      <View style={styles.buttons}>
        {[false, true].map((isAccepted) => (
          <Button
            key={String(isAccepted)}
            size="small"
            variant={isAccepted ? 'primary' : 'secondary'}
            label={t(isAccepted ? 'curator.suggestions.accept' : 'curator.suggestions.decline')}
            isBusy={isPending && variables === isAccepted}
            isDisabled={isPending && variables !== isAccepted}
            onPress={() => mutate(isAccepted)}
            style={styles.button}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginTop: spacing.md, paddingTop: spacing.sm },
  place: { paddingHorizontal: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
