import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Field } from './Field';
import { TextInput } from './TextInput';

const VERTICAL_PADDING = 11;
const LINE_HEIGHT = 22;

interface MessageInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  isDisabled?: boolean;
  /** The send button, or other trailing controls. */
  children: ReactNode;
}

/** A growing field for a comment or chat message. Return adds a line, so confirming an IME conversion never sends. */
export function MessageInput({
  label,
  value,
  onChange,
  error,
  isDisabled = false,
  children,
}: MessageInputProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const singleLineHeight = 2 * VERTICAL_PADDING + LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Field error={error}>
      <View style={styles.row}>
        <TextInput
          multiline
          readOnly={isDisabled}
          aria-disabled={isDisabled}
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          style={[
            styles.input,
            value === '' && { height: singleLineHeight },
            isDisabled && styles.disabledInput,
          ]}
        />
        {children}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    marginRight: spacing.sm,
    paddingHorizontal: 14,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  disabledInput: { opacity: 0.6 },
}));
