import type { Applicant } from '@hiring/domain/schemas/application';
import type { Job } from '@hiring/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ApplicantRow } from '@/components/applicants/ApplicantRow';
import { ListControls } from '@/components/applicants/ListControls';
import { ListEnd } from '@/components/applicants/ListEnd';
import { NarrowSheet } from '@/components/applicants/NarrowSheet';
import { SelectionBar } from '@/components/applicants/SelectionBar';
import { JobSummary } from '@/components/jobs/JobSummary';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { FailureNotice } from '@/components/ui/Notice';
import { colors, space } from '@/constants/tokens';
import { useApplicants } from '@/hooks/applicants/useApplicants';
import { useApplicantView } from '@/hooks/applicants/useApplicantView';
import { useListScroll } from '@/hooks/applicants/useListScroll';
import { useSelection } from '@/hooks/applicants/useSelection';
import { useText } from '@/hooks/useText';

const CONTROLS = 'controls';
type Item = Applicant | typeof CONTROLS;
/** The job summary is the list's first child, and the controls its second. */
const STICKY = [1];
/** By place, so that another filter refills the rows on screen instead of building new ones. */
const keyOf = (_: Item, index: number): string => String(index);

export function ApplicantsTab({ job, onSeeMatches }: { job: Job; onSeeMatches: () => void }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const state = useApplicantView();
  const list = useApplicants(job, state.view);
  const selection = useSelection();
  const [narrowing, setNarrowing] = useState(false);
  const { listProps, onSummaryLayout, isInSight } = useListScroll<Item>(list.listKey);
  const { rows, counts, arrivals, pages } = list;

  const items = useMemo<Item[]>(() => [CONTROLS, ...rows], [rows]);
  const open = useCallback(
    ({ jobId, workerId }: Applicant) => navigation.navigate('Worker', { jobId, workerId }),
    [navigation],
  );
  const narrow = useCallback(() => setNarrowing(true), []);
  const summary = useMemo(
    () => <JobSummary job={job} onSeeHired={state.showHired} />,
    [job, state.showHired],
  );

  return (
    <View style={layout.fill}>
      {!pages.data && rows.length > 0 && pages.error && (
        <View style={styles.padded}>
          <FailureNotice failure={pages.error} onRetry={list.refresh} />
        </View>
      )}
      <FlatList
        {...listProps}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) =>
          item === CONTROLS ? (
            <ListControls state={state} counts={counts} selection={selection} onNarrow={narrow} />
          ) : (
            <ApplicantRow
              job={job}
              applicant={item}
              inSight={isInSight(index)}
              checked={selection.ids?.has(item.id)}
              onPress={selection.ids ? selection.toggle : open}
            />
          )
        }
        ListHeaderComponent={
          <View onLayout={onSummaryLayout} style={styles.summary}>
            {summary}
          </View>
        }
        ListFooterComponent={
          <View style={styles.padded}>
            <ListEnd list={list} onClear={state.clear} onSeeMatches={onSeeMatches} />
          </View>
        }
        stickyHeaderIndices={STICKY}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={3}
        // Android's clipping loses track of a sticky header.
        removeClippedSubviews={false}
        onEndReached={pages.error ? null : list.loadMore}
        onEndReachedThreshold={2}
        refreshing={list.refreshing}
        onRefresh={list.refresh}
        keyboardShouldPersistTaps="handled"
      />
      {/* Under the list, so that it neither covers a row's buttons nor moves them. */}
      {arrivals > 0 && !selection.ids && (
        <Button
          compact
          label={t('applicants.arrivals', { count: arrivals })}
          icon={<Icon name="arrow-up" size={18} color="onNavy" />}
          onPress={list.refresh}
          style={styles.arrivals}
        />
      )}
      {selection.ids && <SelectionBar rows={rows} selection={selection} />}
      {narrowing && (
        <NarrowSheet
          jobId={job.id}
          state={state}
          count={counts?.[state.view.filter]}
          onClose={() => setNarrowing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg, paddingBottom: space.md, backgroundColor: colors.card },
  padded: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  arrivals: { borderRadius: 0 },
});
