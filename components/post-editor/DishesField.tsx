import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';

import { addDish, type PostFieldProps, postFormSchema, postLimits } from './postFormSchema';

export function DishesField({ control }: PostFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: dishes, onChange: setDishes } = useController({ control, name: 'dishes' }).field;
  const { value: text, onChange: setText } = useController({ control, name: 'dishText' }).field;
  const [isAdding, setIsAdding] = useState(false);
  const hasRoom = dishes.length < postLimits.dishes.maxItems;
  const isInputShown = hasRoom && (isAdding || text !== '');
  const error = postFormSchema.shape.dishText.safeParse(text).error?.issues[0]?.message;

  function submitDish(): void {
    if (error) return;
    setDishes(addDish(dishes, text));
    setText('');
  }

  return (
    <Field label={t('postEditor.dishes.label')}>
      {(dishes.length > 0 || !isInputShown) && (
        <ChipGroup>
          {dishes.map((dish) => (
            <Chip
              key={dish}
              label={dish}
              trailingIcon="close"
              accessibilityLabel={t('postEditor.remove', { name: dish })}
              onPress={() => setDishes(dishes.filter((other) => other !== dish))}
            />
          ))}
          {hasRoom && !isInputShown && (
            <Chip icon="add" label={t('postEditor.dishes.add')} onPress={() => setIsAdding(true)} />
          )}
        </ChipGroup>
      )}
      {isInputShown && (
        <TextField
          label={t('postEditor.dishes.name')}
          isLabelHidden
          placeholder={t('postEditor.dishes.placeholder')}
          value={text}
          error={error}
          autoFocus={isAdding}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={submitDish}
          onBlur={() => {
            submitDish();
            setIsAdding(false);
          }}
        />
      )}
    </Field>
  );
}
