import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFriendRatings } from '@/api/friends';
import { isLocalPlace } from '@/api/postDraft';
import type { Schemas } from '@/api/types';
import { AvatarStack } from '@/components/ui/Avatar';
import { AverageRating, Stars } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDay } from '@/utils/format';

import { PersonRow } from './PersonRow';

interface FriendRatingsProps {
  place: Schemas['Place'];
  /** Adds a row per person that opens their post. */
  isExpanded?: boolean;
}

/** How the people whom the member follows rated a place. Renders nothing when none has been there. */
export function FriendRatings({ place, isExpanded }: FriendRatingsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data } = useFriendRatings(isLocalPlace(place) ? undefined : place.id);
  if (!data?.averageRating) return null;
  return (
    <View>
      <View style={styles.summary}>
        {!isExpanded && <AvatarStack users={data.items.slice(0, 3).map(({ user }) => user)} size={22} />}
        <Text
          variant={isExpanded ? 'bodyStrong' : 'caption'}
          color={isExpanded ? 'text' : 'secondaryText'}
          style={styles.label}
        >
          {t('people.friends.ateHere', { count: data.friendCount })}
        </Text>
        <AverageRating rating={data.averageRating} />
      </View>
      {isExpanded &&
        data.items.map(({ user, postId, rating, visitDate }) => (
          <PersonRow
            key={postId}
            user={user}
            caption={t('content.visited', { date: formatDay(visitDate, language) })}
            onPress={() => router.push(`/post/${postId}`)}
            style={styles.row}
          >
            <Stars rating={rating} />
          </PersonRow>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  row: { paddingHorizontal: 0 },
});
