import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Waiting } from '@/components/ui/Waiting';
import { colors } from '@/constants/tokens';
import { isNarrowed } from '@/hooks/applicants/applicant-queries';
import type { Applicants } from '@/hooks/applicants/useApplicants';
import { useOnline } from '@/hooks/device/useOnline';
import { useText } from '@/hooks/useText';

const ICONS = {
  all: 'people-outline',
  new: 'checkmark-done-outline',
  strong: 'star-outline',
  recommended: 'sparkles-outline',
  narrowed: 'search-outline',
} as const;

interface Props {
  list: Applicants;
  onClear: () => void;
  onSeeMatches: () => void;
}

/** What follows the rows, or stands in for them: more on its way, a failure, or why there is nobody. */
export function ListEnd({
  list: { rows, view, counts, unloaded, pages },
  onClear,
  onSeeMatches,
}: Props): ReactElement | null {
  const t = useText();
  const online = useOnline();
  const retry = (): void => void (pages.data ? pages.fetchNextPage() : pages.refetch());

  if (rows.length > 0) {
    if (!online)
      return unloaded > 0 ? <Notice message={t('applicants.moreOffline', { count: unloaded })} /> : null;
    if (pages.error && !pages.isFetching)
      return pages.data ? <FailureNotice failure={pages.error} onRetry={retry} /> : null;
    return pages.hasNextPage ? (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.navy} />
    ) : null;
  }

  const isEmpty = pages.data
    ? !pages.hasNextPage
    : counts?.[view.filter] === 0 && (!online || !isNarrowed(view)) && !pages.error;
  if (!isEmpty)
    return <Waiting query={{ error: pages.error, isFetching: pages.isFetching, refetch: retry }} />;

  const why = isNarrowed(view) ? 'narrowed' : view.filter;
  const clear = { label: t('applicants.clearAll'), onPress: onClear };
  const seeMatches = { label: t('applicants.seeMatches'), onPress: onSeeMatches };
  const actions = {
    all: seeMatches,
    new: undefined,
    strong: seeMatches,
    recommended: seeMatches,
    narrowed: clear,
  };
  return (
    <EmptyState
      icon={ICONS[why]}
      title={t(`applicants.emptyTitle.${why}`)}
      hint={t(`applicants.emptyHint.${why}`)}
      action={actions[why]}
    />
  );
}
