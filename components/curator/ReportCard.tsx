import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportQueueStatus } from '@/api/curation';
import type { Schemas } from '@/api/types';
import { Byline } from '@/components/people/Byline';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatTimeAgo } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

import { ReportActions } from './ReportActions';
import { ReportedContent } from './ReportedContent';

interface ReportCardProps {
  item: Schemas['ReportedItem'];
  status: ReportQueueStatus;
}

export function ReportCard({ item, status }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="button" role="heading" style={styles.title}>
          {joinMetadata(
            t(`curator.targets.${item.targetType}`),
            t('curator.reports.count', { count: item.reportCount }),
          )}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatTimeAgo(item.reportedAt, language)}
        </Text>
      </View>
      {item.author ? (
        <Byline user={item.author} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('curator.deletedAccount')}
        </Text>
      )}
      {(item.hidden || item.isAuthorSuspended) && (
        <ChipGroup>
          {item.hidden && <Badge tone="warning" icon="eye-off-outline" label={t('curator.reports.hidden')} />}
          {item.isAuthorSuspended && (
            <Badge tone="warning" icon="ban-outline" label={t('curator.reports.suspended')} />
          )}
        </ChipGroup>
      )}
      {item.reportedVersions.map((version, index) => (
        <ReportedContent key={index} content={version} caption={t('curator.reports.reportedVersion')} />
      ))}
      <ReportedContent
        content={item.content}
        caption={item.reportedVersions.length > 0 ? t('curator.reports.currentVersion') : undefined}
      />
      <ChipGroup>
        {item.reasons.map(({ reason, count }) => (
          <Badge
            key={reason}
            tone="error"
            label={joinMetadata(t(`moderation.reasons.${reason}`), String(count))}
          />
        ))}
      </ChipGroup>
      {[...new Set(item.notes)].map((note) => (
        <IconLine key={note} icon="chatbox-ellipses-outline" text={note} />
      ))}
      <ReportActions item={item} status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
