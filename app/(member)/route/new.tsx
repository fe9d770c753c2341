import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RouteBuilder } from '@/components/route-builder/RouteBuilder';

export default function NewRouteScreen(): ReactElement {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  return <RouteBuilder placeId={placeId} onSaved={({ id }) => router.replace(`/route/${id}`)} />;
}
