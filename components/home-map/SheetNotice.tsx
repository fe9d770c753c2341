import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface SheetNoticeProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** An empty state short enough to fit the results sheet at rest. */
export function SheetNotice({ artwork, title, message, children }: SheetNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Artwork name={artwork} size={40} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {message}
        </Text>
        {children ? <View style={styles.action}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
  action: { alignItems: 'flex-start', paddingTop: spacing.md },
}));
