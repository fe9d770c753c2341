import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutingDetail } from '@/api/outings';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';

import { OutingDetails } from './OutingDetails';
import { OutingHeading } from './OutingHeading';
import { OutingMenuButton } from './OutingMenuButton';
import { ReviewList } from './ReviewList';
import { isOutingOpen } from './rsvp';
import { RsvpButtons } from './RsvpButtons';
import { WriteReviewButton } from './WriteReviewButton';

interface OutingDetailViewProps {
  outing: OutingDetail;
  /** A failed refresh, after which the replies shown may be out of date. */
  error: Error | null;
  onRefresh: () => unknown;
}

/** Reviews get a section once the outing has started, and come first once it is done. */
export function OutingDetailView({ outing, error, onRefresh }: OutingDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const [chosenSection, setChosenSection] = useState<'details' | 'reviews'>();
  const isDone = outing.status === 'done';
  const isReviewable = isDone || outing.status === 'started';
  const defaultSection = isDone ? 'reviews' : 'details';
  const section = isReviewable ? (chosenSection ?? defaultSection) : 'details';

  const header = (
    <View style={{ gap: spacing.sm }}>
      <OutingHeading outing={outing} />
      {isReviewable && (
        <Segments
          variant="underline"
          options={[
            { value: 'details', label: t('outing.details') },
            { value: 'reviews', label: t('outing.reviews.title') },
          ]}
          value={section}
          onChange={setChosenSection}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <Header title={t('outing.title')}>{outing.canEdit && <OutingMenuButton outing={outing} />}</Header>
      {section === 'reviews' ? (
        <ReviewList outingId={outing.id} header={header} onRefresh={onRefresh} />
      ) : (
        <ScreenBody onRefresh={onRefresh}>
          {header}
          <OutingDetails outing={outing} />
        </ScreenBody>
      )}
      <ScreenFooter>
        <ErrorBanner error={error} onRetry={onRefresh} />
        {section === 'details' && isOutingOpen(outing) && <RsvpButtons outing={outing} />}
        {(section === 'reviews' || isDone) && <WriteReviewButton outing={outing} />}
      </ScreenFooter>
    </Screen>
  );
}
