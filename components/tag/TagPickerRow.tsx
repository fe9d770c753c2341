import { type ReactElement, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTags } from '@/api/reference';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTagList } from '@/hooks/useLabels';
import { useLanguage } from '@/hooks/useLanguage';
import { toggleItem } from '@/utils/arrays';
import { getLabel } from '@/utils/labels';

const tagKinds = ['taste', 'cuisine', 'diet', 'occasion'] as const;

interface TagSelectionProps {
  value: readonly string[];
  onChange: (tagIds: string[]) => void;
  maxCount: number;
}

function TagPickerSheet({
  value,
  onChange,
  maxCount,
  onClose,
}: TagSelectionProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: tags, error, refetch } = useTags();
  return (
    <Sheet title={t('tag.label')} isFullHeight onClose={onClose}>
      <ScrollView contentContainerStyle={styles.groups}>
        <Text color="secondaryText">{t('tag.limit', { maxCount })}</Text>
        {!tags && <ErrorBanner error={error} onRetry={refetch} />}
        {tags &&
          tagKinds.map((kind) => (
            <Field key={kind} label={t(`tag.kind.${kind}`)}>
              <ChipGroup>
                {tags
                  .filter((tag) => tag.kind === kind)
                  .map((tag) => (
                    <Chip
                      key={tag.id}
                      label={getLabel(tag.labels, language)}
                      isSelected={value.includes(tag.id)}
                      isDisabled={value.length >= maxCount && !value.includes(tag.id)}
                      onPress={() => onChange(toggleItem(value, tag.id))}
                    />
                  ))}
              </ChipGroup>
            </Field>
          ))}
      </ScrollView>
      <View style={styles.footer}>
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

interface TagPickerRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string[]>;
  maxCount: number;
  label?: string;
}

/** A react-hook-form row that shows the selected tags and opens the picker. */
export function TagPickerRow<Values extends FieldValues, Output>({
  control,
  name,
  maxCount,
  label,
}: TagPickerRowProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const tagList = useTagList(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Field error={fieldState.error?.message}>
        <ListRow
          icon="pricetag-outline"
          label={label ?? t('tag.label')}
          value={tagList || t('tag.none')}
          onPress={() => setIsOpen(true)}
        />
      </Field>
      {isOpen && (
        <TagPickerSheet
          value={value}
          onChange={onChange}
          maxCount={maxCount}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
