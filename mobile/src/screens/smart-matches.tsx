import type { Job } from '@hiring/domain/schemas/job';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { InviteButton } from '@/components/matches/InviteButton';
import { layout } from '@/components/ui/layout';
import { Waiting } from '@/components/ui/Waiting';
import { useMatches } from '@/hooks/matches/useMatches';

export function SmartMatchesTab({ job }: { job: Job }): ReactElement {
  const matches = useMatches(job.id);
  return (
    <FlatList
      data={matches.data?.items}
      contentContainerStyle={layout.list}
      ListEmptyComponent={matches.data ? null : <Waiting query={matches} />}
      renderItem={({ item }) => (
        <InviteButton compact job={job} workerId={item.workerId} invited={item.invited} />
      )}
    />
  );
}
