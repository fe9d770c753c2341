import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ArtworkName } from '@/constants/artwork';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Artwork } from './Artwork';
import { Button } from './Button';
import { Text } from './Text';

/** Keeps a sentence from leaving one word on its second line on a wide phone. */
const MAX_TEXT_WIDTH = 300;
const MIN_REGULAR_HEIGHT = 740;

interface Action {
  label: string;
  onPress: () => unknown;
}

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  /** For a sheet or a section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  artwork,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  // Large text or a short phone takes its room from the illustration, so that the action stays on screen.
  const regularDiscSize = height < MIN_REGULAR_HEIGHT ? 96 : 144;
  const discSize = isCompact || fontScale > MAX_COMPACT_FONT_SCALE ? 72 : regularDiscSize;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View style={[styles.disc, { width: discSize, height: discSize }]}>
        <Artwork name={artwork} size={discSize * 0.58} />
      </View>
      <View style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text variant={isCompact ? 'button' : 'section'} role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={[styles.actions, !isCompact && styles.wideActions]}>
          {action && <Button {...action} size={isCompact ? 'small' : 'regular'} />}
          {secondaryAction && (
            <Button {...secondaryAction} variant="text" size={isCompact ? 'small' : 'regular'} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  compact: { flexGrow: 0, gap: spacing.md },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  texts: { gap: 6 },
  actions: { gap: spacing.xs },
  wideActions: { alignSelf: 'stretch' },
}));
