import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { visibilityIcons } from '@/constants/visibility';

import type { PostFieldProps } from './postFormSchema';

/** For the footer: a post starts with the last visibility, whose row is usually scrolled out of view. */
export function AudienceReminder({ control }: PostFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const visibility = useWatch({ control, name: 'visibility' });
  if (visibility === 'private') return null;
  return (
    <View style={styles.reminder}>
      <Icon name={visibilityIcons[visibility]} size={15} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {t(`postEditor.audience.${visibility}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
