import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorSnapshot } from '@/api/editing';
import { useRoute } from '@/api/routes';
import { RouteBuilder } from '@/components/route-builder/RouteBuilder';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { getSession } from '@/stores/sessionStore';

export default function EditRouteScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, placeId } = useLocalSearchParams<{ id: string; placeId?: string }>();
  return (
    <QueryScreen query={useEditorSnapshot(useRoute(id))} title={t('route.edit')}>
      {(route) =>
        route.ownerId === getSession()?.userId ? (
          <RouteBuilder route={route} placeId={placeId} onSaved={() => router.dismissTo(`/route/${id}`)} />
        ) : (
          <Redirect href={`/route/${id}`} />
        )
      }
    </QueryScreen>
  );
}
