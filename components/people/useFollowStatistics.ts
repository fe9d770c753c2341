import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import type { ProfileStatistic } from '@/components/profile/ProfileHeader';

export function useFollowStatistics(profile: Schemas['Profile'] | undefined): ProfileStatistic[] {
  const { t } = useTranslation();
  if (!profile) return [];
  const { id, followerCount, followingCount } = profile;
  return [
    {
      count: followerCount,
      label: t('people.statistics.followers', { count: followerCount }),
      onPress: () => router.push(`/user/${id}/follows?list=followers`),
    },
    {
      count: followingCount,
      label: t('people.statistics.following'),
      onPress: () => router.push(`/user/${id}/follows?list=following`),
    },
  ];
}
