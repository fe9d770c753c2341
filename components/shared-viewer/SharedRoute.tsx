import type { ReactElement } from 'react';

import type { Route } from '@/api/routes';
import { RouteOwner } from '@/components/route/RouteOwner';
import { RouteView } from '@/components/route/RouteView';
import { ViewPostButton } from '@/components/route/ViewPostButton';

import { GatedBookmarkButton, SignInFooter } from './GatedControls';
import type { MemberGate } from './useMemberGate';

export function SharedRoute({ route, gate }: { route: Route; gate: MemberGate }): ReactElement {
  return (
    <RouteView
      route={route}
      onBackPress={gate.navigateBack}
      renderStopActions={({ postId, place }) => (
        <>
          <ViewPostButton onPress={() => gate.openScreen(`/post/${postId}`)} />
          <GatedBookmarkButton place={place} gate={gate} />
        </>
      )}
      footer={!gate.isMember && <SignInFooter gate={gate} />}
    >
      <RouteOwner owner={route.owner} onPress={() => gate.openScreen(`/user/${route.ownerId}`)} />
    </RouteView>
  );
}
