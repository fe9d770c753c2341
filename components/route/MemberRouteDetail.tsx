import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Route } from '@/api/routes';
import { BookmarkButton } from '@/components/bookmark/BookmarkButton';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { IconButton } from '@/components/ui/IconButton';
import { showActionMenu } from '@/stores/overlayStore';
import { navigateBack } from '@/utils/navigation';

import { RouteOwner } from './RouteOwner';
import { RouteView } from './RouteView';
import { ViewPostButton } from './ViewPostButton';

/** Another member's route. */
export function MemberRouteDetail({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const getModerationActions = useModerationActions();
  const openMenu = (): void =>
    showActionMenu({
      actions: getModerationActions(
        { targetType: 'route', targetId: route.id, author: route.owner },
        navigateBack,
      ),
    });
  return (
    <RouteView
      route={route}
      headerActions={
        <IconButton
          variant="floating"
          icon="ellipsis-horizontal"
          size={22}
          accessibilityLabel={t('common.more')}
          onPress={openMenu}
        />
      }
      renderStopActions={({ postId, place }) => (
        <>
          <ViewPostButton onPress={() => router.push(`/post/${postId}`)} />
          <BookmarkButton place={place} />
        </>
      )}
    >
      <RouteOwner owner={route.owner} onPress={() => router.push(`/user/${route.ownerId}`)} />
    </RouteView>
  );
}
