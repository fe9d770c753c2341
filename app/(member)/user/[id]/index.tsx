import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '@/api/people';
import { ReportUserButton } from '@/components/moderation/ReportUserButton';
import { MemberProfile } from '@/components/people/MemberProfile';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

export default function MemberScreen(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return (
    <QueryScreen
      query={useProfile(id)}
      skeleton={<RowsSkeleton />}
      unavailableAction={<ReportUserButton userId={id} />}
    >
      {(profile) => <MemberProfile profile={profile} initialTab={tab} />}
    </QueryScreen>
  );
}
