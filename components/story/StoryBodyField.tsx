import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { limits } from '@/api/limits';
import { Badge } from '@/components/ui/Badge';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/format';
import { countCodePoints } from '@/utils/text';

import { storyTypography } from './StoryBody';
import { removePhoto, replaceText, splitBody } from './storyEditing';
import { StoryPhoto } from './StoryPhoto';
import { StoryTextInput } from './StoryTextInput';
import type { Cursor } from './useStoryBodyEditor';

interface StoryBodyFieldProps {
  body: string;
  error?: string;
  /** The photos that the server no longer has. */
  expiredPhotoKeys?: readonly string[];
  requestedCursor?: Cursor;
  onChange: (body: string) => void;
  onCursorChange: (cursor: Cursor) => void;
}

/** Edits Markdown as texts with the photos between them, so that an author never sees a photo's markup. */
export function StoryBodyField({
  body,
  error,
  expiredPhotoKeys,
  requestedCursor,
  onChange,
  onCursorChange,
}: StoryBodyFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { texts, photoKeys } = splitBody(body);
  const { maxLength } = limits.StoryInput.body;
  const characterCount = countCodePoints(body.trim());
  return (
    <Field error={error}>
      {texts.map((text, index) => {
        const precedingKey = photoKeys[index - 1];
        return (
          <Fragment key={`${index} ${precedingKey}`}>
            {precedingKey && (
              <View>
                <StoryPhoto url={`/media/${precedingKey}/thumbnail`} />
                <IconButton
                  icon="close"
                  size={20}
                  color="onMedia"
                  accessibilityLabel={t('story.removePhoto', { position: index })}
                  onPress={() => onChange(removePhoto(body, index - 1))}
                  style={styles.removeButton}
                />
                {expiredPhotoKeys?.includes(precedingKey) && (
                  <Badge tone="error" label={t('story.photoExpired')} style={styles.expiredBadge} />
                )}
              </View>
            )}
            <StoryTextInput
              aria-label={index === 0 ? t('story.body') : t('story.bodyAfterPhoto', { position: index })}
              placeholder={t(texts.length === 1 ? 'story.bodyPlaceholder' : 'story.continuePlaceholder')}
              value={text}
              selection={requestedCursor?.textIndex === index ? requestedCursor.selection : undefined}
              onChangeText={(newText) => onChange(replaceText(body, index, newText))}
              // Focusing an empty input changes no selection.
              onFocus={() =>
                text === '' && onCursorChange({ textIndex: index, selection: { start: 0, end: 0 } })
              }
              onSelectionChange={({ nativeEvent: { selection } }) =>
                onCursorChange({ textIndex: index, selection })
              }
              style={[storyTypography, texts.length === 1 ? styles.onlyText : styles.text]}
            />
          </Fragment>
        );
      })}
      <Text
        variant="caption"
        color={characterCount > maxLength ? 'error' : 'secondaryText'}
        style={styles.counter}
      >
        {formatNumber(characterCount)} / {formatNumber(maxLength)}
      </Text>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  onlyText: { minHeight: 200 },
  text: { minHeight: 44, paddingTop: spacing.sm },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm, backgroundColor: colors.scrim },
  expiredBadge: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  counter: { alignSelf: 'flex-end' },
}));
