import { APPLICANT_FILTERS, type ApplicantFilter, type FilterCounts } from '@hiring/domain/applicant-view';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';

interface Props {
  value: ApplicantFilter;
  counts: FilterCounts | null;
  onChange: (filter: ApplicantFilter) => void;
}

export function FilterChips({ value, counts, onChange }: Props): ReactElement {
  const t = useText();
  return (
    <View role="tablist" aria-label={t('applicants.filters')} style={[layout.wrap, styles.chips]}>
      {APPLICANT_FILTERS.map((filter) => {
        const chosen = filter === value;
        const label = t(`applicants.filter.${filter}`);
        const ink = chosen ? 'onNavy' : 'dark';
        return (
          <Tap
            key={filter}
            role="tab"
            aria-selected={chosen}
            aria-label={counts ? `${label}, ${counts[filter]}` : label}
            onPress={() => onChange(filter)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Text variant="title" color={ink}>
              {counts?.[filter] ?? '–'}
            </Text>
            <Text variant="badge" color={ink}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.band,
  },
  chosen: { backgroundColor: colors.navy },
});
