import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type CrewMember,
  refreshCrews,
  useApproveMember,
  useCrewMembers,
  useEndMembership,
} from '@/api/crews';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { UnavailableState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatTimeAgo } from '@/utils/format';

import { MemberRow } from './MemberRow';
import type { CrewSectionProps } from './section';
import { useInvitation } from './useInvitation';

function RequestRow({ request }: { request: CrewMember }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const approveMember = useApproveMember(request.crewId);
  const endMembership = useEndMembership(request.crewId);
  const name = request.user.displayName;
  return (
    <PersonRow user={request.user} caption={formatTimeAgo(request.updatedAt, language)}>
      <Button
        size="small"
        label={t('crew.members.approve')}
        accessibilityLabel={t('crew.members.approveName', { name })}
        isBusy={approveMember.isPending}
        isDisabled={endMembership.isPending}
        onPress={() => approveMember.mutate(request.userId)}
      />
      <IconButton
        icon="close"
        size={20}
        color="secondaryText"
        accessibilityLabel={t('crew.members.declineName', { name })}
        isDisabled={approveMember.isPending || endMembership.isPending}
        onPress={() => endMembership.mutate(request.userId)}
      />
    </PersonRow>
  );
}

/** The earliest page; later requests appear as these are answered. */
function RequestList({ crewId }: { crewId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: requests, error, refetch } = useCrewMembers(crewId, 'pending');
  return (
    <View style={{ gap: spacing.xs, paddingBottom: spacing.sm }}>
      <View style={{ paddingHorizontal: spacing.gutter }}>
        <Section title={t('crew.members.requests')}>
          <ErrorBanner error={error} onRetry={refetch} />
        </Section>
      </View>
      {requests?.map((request) => (
        <RequestRow key={request.userId} request={request} />
      ))}
      <Divider />
    </View>
  );
}

export function MembersSection({ crew, header }: CrewSectionProps): ReactElement {
  const { t } = useTranslation();
  const sendInvitation = useInvitation(crew);
  return (
    <PagedList
      query={useCrewMembers(crew.id, 'active')}
      onRefresh={refreshCrews}
      getKey={(member) => member.userId}
      renderItem={(member) => <MemberRow member={member} isViewerOwner={crew.isOwner} />}
      ListHeaderComponent={
        <>
          {header}
          {crew.requestCount > 0 && <RequestList crewId={crew.id} />}
          {!crew.isFull && (
            <View style={{ paddingHorizontal: spacing.gutter }}>
              <ListRow icon="person-add-outline" label={t('crew.invite.label')} onPress={sendInvitation} />
            </View>
          )}
        </>
      }
      // The viewer is a member, so the list is empty only between a removal and the refresh.
      emptyState={<UnavailableState isCompact />}
    />
  );
}
