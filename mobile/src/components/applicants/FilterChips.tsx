import { APPLICANT_FILTERS, type ApplicantFilter, type FilterCounts } from '@hiring/domain/applicant-view';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';

interface Props {
  value: ApplicantFilter;
  counts: FilterCounts | null;
  onChange: (change: { filter: ApplicantFilter }) => void;
}

interface ChipProps {
  filter: ApplicantFilter;
  count: number | undefined;
  chosen: boolean;
  onChange: Props['onChange'];
}

const FilterChip = memo(function FilterChip({ filter, count, chosen, onChange }: ChipProps): ReactElement {
  const label = useText()(`applicants.filter.${filter}`);
  const ink = chosen ? 'onNavy' : 'dark';
  return (
    <Tap
      role="tab"
      aria-selected={chosen}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={() => onChange({ filter })}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Text variant="title" color={ink}>
        {count ?? '–'}
      </Text>
      <Text variant="badge" color={ink}>
        {label}
      </Text>
    </Tap>
  );
});

export function FilterChips({ value, counts, onChange }: Props): ReactElement {
  const t = useText();
  return (
    <View role="tablist" aria-label={t('applicants.filters')} style={[layout.wrap, styles.chips]}>
      {APPLICANT_FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          filter={filter}
          count={counts?.[filter]}
          chosen={filter === value}
          onChange={onChange}
        />
      ))}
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
