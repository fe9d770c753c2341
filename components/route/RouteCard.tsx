import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Route } from '@/api/routes';
import { HiddenBadge } from '@/components/content/HiddenNotice';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { visibilityIcons } from '@/constants/visibility';
import { useTagLabels } from '@/hooks/useLabels';
import { createThemedStyles } from '@/hooks/useTheme';

import { MIN_STOP_COUNT } from './stops';
import { formatRouteSummary } from './summary';
import { VisitThumbnail } from './VisitSummary';

const THUMBNAIL_COUNT = 4;

/** The card supplies the screen gutter. */
export function RouteCard({ route, onPress }: { route: Route; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tagLabels = useTagLabels()(route.tagIds);
  const { stops, visibility } = route;
  return (
    <Card onPress={onPress} style={styles.card}>
      {stops.length > 0 && (
        <View style={styles.path}>
          {stops.slice(0, THUMBNAIL_COUNT).map((stop) => (
            <Fragment key={stop.placeId}>
              {stop.order > 0 && <View style={styles.leg} />}
              <VisitThumbnail visit={stop} size={52} />
            </Fragment>
          ))}
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="button" numberOfLines={2}>
          {route.title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatRouteSummary(stops, t)}
        </Text>
      </View>
      {(visibility !== 'public' || route.hidden || tagLabels.length > 0) && (
        <ChipGroup>
          {route.hidden && <HiddenBadge isRemoved={route.isRemoved} />}
          {visibility === 'private' && stops.length < MIN_STOP_COUNT && (
            <Badge tone="warning" label={t('route.incompleteBadge')} />
          )}
          {visibility !== 'public' && (
            <Badge icon={visibilityIcons[visibility]} label={t(`common.visibility.${visibility}`)} />
          )}
          {tagLabels.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  path: { flexDirection: 'row', alignItems: 'center' },
  leg: {
    flexShrink: 1,
    width: 28,
    height: 3,
    marginHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { gap: 2 },
}));
