import type { FilterCounts } from '@hiring/domain/applicant-view';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { colors, radius, space } from '@/constants/tokens';
import type { ViewState } from '@/hooks/applicants/useApplicantView';
import type { Selection } from '@/hooks/applicants/useSelection';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { FilterChips } from './FilterChips';
import { SearchBox } from './SearchBox';
import { viewChoices } from './view-choices';

interface Props {
  state: ViewState;
  counts: FilterCounts | null;
  selection: Selection;
  onNarrow: () => void;
}

/** Stays at the top of the list while the job summary scrolls away. */
export function ListControls({ state, counts, selection, onNarrow }: Props): ReactElement {
  const t = useText();
  const format = useFormat();
  const { view, change, typed, setTyped } = state;
  const chosen = viewChoices(t, format, view, [])
    .flatMap(({ choices }, index) => (index === 0 && view.sort === 'best' ? [] : choices))
    .filter(({ isOn }) => isOn);

  return (
    <View style={[layout.stack, styles.controls]}>
      <FilterChips value={view.filter} counts={counts} onChange={change} />
      <View style={layout.row}>
        <SearchBox value={typed} onChange={setTyped} />
        <IconButton
          icon="options-outline"
          variant={chosen.length > 0 ? 'active' : 'outlined'}
          label={t('applicants.sortAndNarrow')}
          onPress={onNarrow}
        />
        <IconButton
          icon="checkmark-done-outline"
          variant={selection.ids ? 'active' : 'outlined'}
          label={t(selection.ids ? 'applicants.stopSelecting' : 'applicants.selectSeveral')}
          onPress={selection.ids ? selection.stop : selection.start}
        />
      </View>
      {chosen.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={layout.row}>
          {chosen.map(({ label, toggle }) => (
            <Button
              key={label}
              compact
              variant="link"
              label={label}
              aria-label={t('applicants.remove', { choice: label })}
              icon={<Icon name="close" size={16} />}
              onPress={() => change(toggle)}
              style={styles.chosen}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.page },
  chosen: {
    flexDirection: 'row-reverse',
    gap: space.xs,
    borderRadius: radius.xxl,
    backgroundColor: colors.tintStrong,
  },
});
