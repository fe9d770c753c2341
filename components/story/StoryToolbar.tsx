import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import type { TextFormat } from './storyEditing';

// Ionicons has no glyphs for text formats.
const formatButtons: { format: TextFormat; icon: ComponentProps<typeof MaterialIcons>['name'] }[] = [
  { format: 'heading', icon: 'title' },
  { format: 'bold', icon: 'format-bold' },
  { format: 'italic', icon: 'format-italic' },
  { format: 'list', icon: 'format-list-bulleted' },
  { format: 'quote', icon: 'format-quote' },
  { format: 'link', icon: 'link' },
];

interface StoryToolbarProps {
  onFormat: (format: TextFormat) => void;
  onAddPhotos: () => void;
  canAddPhotos: boolean;
  isUploading: boolean;
}

export function StoryToolbar({
  onFormat,
  onAddPhotos,
  canAddPhotos,
  isUploading,
}: StoryToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {isUploading ? (
        <ActivityIndicator aria-label={t('story.uploading')} color={colors.accent} style={styles.button} />
      ) : (
        <Touchable
          aria-label={t('story.format.photo')}
          disabled={!canAddPhotos}
          onPress={onAddPhotos}
          style={styles.button}
        >
          <MaterialIcons name="add-photo-alternate" size={24} color={colors.accent} aria-hidden />
        </Touchable>
      )}
      {formatButtons.map(({ format, icon }) => (
        <Touchable
          key={format}
          aria-label={t(`story.format.${format}`)}
          onPress={() => onFormat(format)}
          style={styles.button}
        >
          <MaterialIcons name={icon} size={22} color={colors.text} aria-hidden />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.md,
    paddingHorizontal: 6,
    backgroundColor: colors.fill,
  },
  button: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
