import { withRole } from '@hiring/domain/job-form';
import { CATEGORIES } from '@hiring/domain/roles';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ROLE_ICONS } from '@/components/jobs/role-icons';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space } from '@/constants/tokens';
import { useField } from '@/hooks/job-form/useField';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { Place } from './Place';

const GAP = 6;

/** Four even tiles to a row, or three on a narrow screen. Large text widens a tile, and the row breaks. */
function tileWidth(screenWidth: number): number {
  const columns = screenWidth < 360 ? 3 : 4;
  return Math.floor((Math.min(screenWidth, size.column) - 2 * space.lg + GAP) / columns) - GAP;
}

export function RoleTiles(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const format = useFormat();
  const minWidth = tileWidth(useWindowDimensions().width);
  const { change } = useOpenForm();
  const { value, error } = useField('category');
  return (
    <Place of={['category']}>
      <Field label={t('jobForm.who')} error={error}>
        <View role="radiogroup" aria-label={t('jobForm.who')} style={styles.grid}>
          {CATEGORIES.map((category) => {
            const chosen = category === value;
            return (
              <Tap
                key={category}
                role="radio"
                aria-checked={chosen}
                aria-label={format.role(category)}
                onPress={() => change((form) => withRole(form, category, language))}
                style={[styles.tile, { minWidth }, Boolean(error) && styles.missing, chosen && styles.chosen]}
              >
                <Icon name={ROLE_ICONS[category]} size={26} color={chosen ? 'onNavy' : 'navy'} />
                {/* One word to a line, so that a tile is as wide as its longest word and no word is broken. */}
                <Text variant="badge" color={chosen ? 'onNavy' : 'navy'} centered>
                  {format.role(category).replace(/ (?=\S+$)/, '\n')}
                </Text>
              </Tap>
            );
          })}
        </View>
      </Field>
    </Place>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  missing: { borderColor: colors.badTint },
  chosen: { borderColor: colors.navy, backgroundColor: colors.navy },
});
