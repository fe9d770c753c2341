import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { languages } from '@/constants/languages';
import { radii, spacing } from '@/constants/theme';
import { useTagLabels } from '@/hooks/useLabels';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { getLabel } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

function DishCard({ dish }: { dish: Schemas['DishCard'] }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const name = getLabel(dish.names, language);
  const otherNames = new Set([dish.localName, ...languages.map((other) => dish.names[other])]);
  otherNames.delete(name);
  return (
    <View style={styles.dish}>
      <Icon name="sparkles" size={22} color="accent" />
      <View style={styles.dishTexts}>
        <Text variant="bodyStrong" role="heading">
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {getLabel(dish.descriptions, language)}
        </Text>
        <Text variant="captionStrong" color="secondaryText">
          {joinMetadata(...otherNames)}
        </Text>
      </View>
    </View>
  );
}

interface InterpretationHeaderProps {
  interpretation: Schemas['SearchInterpretation'];
  onAreaPress: () => void;
}

/** How the server understood the query: a corrected spelling, a dish, an area and a diet. */
export function InterpretationHeader({
  interpretation,
  onAreaPress,
}: InterpretationHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const getTagLabels = useTagLabels();
  const { correctedQuery, dish, area, diet } = interpretation;
  if (!correctedQuery && !dish && !area && !diet) return null;
  const areaName = area && getLabel(area.names, language);
  return (
    <View style={styles.header}>
      {correctedQuery && (
        <Text variant="caption" color="secondaryText">
          {t('search.corrected', { text: correctedQuery })}
        </Text>
      )}
      {dish && <DishCard dish={dish} />}
      {(area ?? diet) && (
        <View style={styles.conditions}>
          {areaName && (
            <Chip
              icon="location"
              trailingIcon="chevron-forward"
              label={areaName}
              accessibilityLabel={t('search.showArea', { area: areaName })}
              onPress={onAreaPress}
            />
          )}
          {getTagLabels(diet ? [diet] : []).map((label) => (
            <Badge key={label} tone="success" icon="leaf" label={label} style={styles.diet} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  dish: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  dishTexts: { flex: 1, gap: 2 },
  conditions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  diet: { minHeight: 36, paddingHorizontal: 14, borderRadius: radii.pill },
}));
