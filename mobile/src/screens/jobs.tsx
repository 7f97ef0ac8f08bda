import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/frame/Screen';
import { DraftCard } from '@/components/jobs/DraftCard';
import { HomeHeader } from '@/components/jobs/HomeHeader';
import { JobCard } from '@/components/jobs/JobCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { FailureNotice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Waiting } from '@/components/ui/Waiting';
import { radius, shadows, size, space } from '@/constants/tokens';
import { useOnline } from '@/hooks/device/useOnline';
import { useOpenJobForm } from '@/hooks/job-form/useOpenJobForm';
import { useJobBoard } from '@/hooks/jobs/useJobBoard';
import { JOB_TABS, type JobTab } from '@/hooks/jobs/useJobs';
import { useText } from '@/hooks/useText';

const TABS = Object.keys(JOB_TABS) as JobTab[];
const POST_BUTTON_ROOM = size.control + space.xl;

export function JobsScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const { post } = useOpenJobForm();
  const [tab, setTab] = useState<JobTab>('active');
  const [pulled, setPulled] = useState(false);
  const { counts, rows, query, refresh } = useJobBoard(tab);

  const labelOf = (each: JobTab): string =>
    t(`jobs.tab.${each}`) + (counts[each] ? ` (${counts[each]})` : '');
  const empty = tab === 'active' && !counts.closed ? 'none' : tab;

  function pull(): void {
    // Offline, a refetch would spin until the connection returns.
    if (!online) return;
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  }

  return (
    <Screen header={<HomeHeader />} headerBackground="band" toastLift={POST_BUTTON_ROOM}>
      <View style={styles.top}>
        <Segments
          tabs
          label={t('jobs.title')}
          options={TABS.map((value) => ({ value, label: labelOf(value) }))}
          value={tab}
          onChange={setTab}
        />
        {rows && online && !query.isFetching && (
          <FailureNotice failure={query.error} onRetry={() => void refresh()} />
        )}
      </View>
      <FlatList
        key={tab}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => ('form' in item ? <DraftCard draft={item} /> : <JobCard job={item} />)}
        initialNumToRender={7}
        refreshing={pulled}
        onRefresh={pull}
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        contentContainerStyle={[layout.list, styles.list]}
        ListEmptyComponent={
          rows ? (
            <EmptyState
              icon="briefcase-outline"
              title={t(`jobs.empty.${empty}.title`)}
              hint={t(`jobs.empty.${empty}.hint`)}
              action={tab === 'active' ? { label: t('jobs.postJob'), onPress: post } : undefined}
            />
          ) : (
            <Waiting query={query} />
          )
        }
      />
      <Button
        label={t('jobs.post')}
        icon={<Icon name="add" color="onNavy" />}
        onPress={post}
        style={styles.post}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  list: { paddingTop: space.sm, paddingBottom: POST_BUTTON_ROOM + space.lg },
  post: {
    position: 'absolute',
    right: space.lg,
    bottom: space.xl,
    paddingHorizontal: space.xl,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
});
