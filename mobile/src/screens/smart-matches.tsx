import type { Job } from '@hiring/domain/schemas/job';
import type { Match } from '@hiring/domain/schemas/match';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { DismissMatch } from '@/components/matches/DismissMatch';
import { MatchRow } from '@/components/matches/MatchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Waiting } from '@/components/ui/Waiting';
import { useOnline } from '@/hooks/device/useOnline';
import { useMatches } from '@/hooks/matches/useMatches';
import { useText } from '@/hooks/useText';

export function SmartMatchesTab({ job }: { job: Job }): ReactElement {
  const t = useText();
  const online = useOnline();
  const matches = useMatches(job.id);
  const [dismissing, setDismissing] = useState<Match | null>(null);
  const items = matches.data?.items;
  const firstFar = items?.find((match) => !match.near);
  const failure = items && online && !matches.isFetching ? matches.error : null;
  const isActive = job.status === 'active';

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={(match) => match.workerId}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          failure || !isActive ? (
            <View style={layout.stack}>
              <FailureNotice failure={failure} onRetry={() => void matches.refetch()} />
              {!isActive && <Notice message={t('matches.notActive')} />}
            </View>
          ) : null
        }
        ListEmptyComponent={
          items ? (
            <EmptyState
              icon="sparkles-outline"
              title={t('matches.emptyTitle')}
              hint={t('matches.emptyHint')}
            />
          ) : (
            <Waiting query={matches} />
          )
        }
        renderItem={({ item }) => (
          <View style={layout.stack}>
            {item === firstFar && (
              <Text role="heading" variant="label" color="secondary">
                {t('matches.fartherAway')}
              </Text>
            )}
            <MatchRow job={job} match={item} onDismiss={setDismissing} />
          </View>
        )}
      />
      {dismissing && <DismissMatch match={dismissing} onClose={() => setDismissing(null)} />}
    </>
  );
}
