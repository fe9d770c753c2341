import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareLinks } from '@/api/shareLinks';
import { MapShareSheet } from '@/components/share/MapShareSheet';
import { ShareLinkRow } from '@/components/share/ShareLinkRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function ShareLinksScreen(): ReactElement {
  const { t } = useTranslation();
  const links = useShareLinks();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Screen>
      <Header title={t('share.links.title')} />
      <PagedList
        query={links}
        getKey={({ token }) => token}
        renderItem={(link) => <ShareLinkRow link={link} />}
        emptyState={
          <EmptyState
            artwork="link"
            title={t('share.links.emptyTitle')}
            message={t('share.links.emptyMessage')}
            action={{ label: t('share.map'), onPress: () => setIsSharing(true) }}
          />
        }
      />
      {isSharing && <MapShareSheet onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
