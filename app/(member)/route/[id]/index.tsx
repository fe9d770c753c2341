import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoute } from '@/api/routes';
import { MemberRouteDetail } from '@/components/route/MemberRouteDetail';
import { OwnRouteDetail } from '@/components/route/OwnRouteDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { getSession } from '@/stores/sessionStore';

export default function RouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useRoute(id)}>
      {(route) =>
        route.ownerId === getSession()?.userId ? (
          <OwnRouteDetail route={route} />
        ) : (
          <MemberRouteDetail route={route} />
        )
      }
    </QueryScreen>
  );
}
