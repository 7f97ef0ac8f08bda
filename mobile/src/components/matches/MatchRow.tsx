import type { Job } from '@hiring/domain/schemas/job';
import type { Match } from '@hiring/domain/schemas/match';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { WorkerCard } from '@/components/worker/WorkerCard';
import { useOnline } from '@/hooks/device/useOnline';
import { useText } from '@/hooks/useText';
import { InviteButton } from './InviteButton';

interface Props {
  job: Job;
  match: Match;
  onDismiss: (match: Match) => void;
}

export const MatchRow = memo(function MatchRow({ job, match, onDismiss }: Props): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const online = useOnline();
  const { worker, workerId, invited } = match;
  return (
    <WorkerCard
      job={job}
      worker={worker}
      score={match.score}
      reach={match}
      onPress={() => navigation.navigate('Worker', { jobId: job.id, workerId })}
      actions={
        <>
          {!invited && job.status === 'active' && (
            <IconButton
              icon="close"
              color="secondary"
              label={t('matches.dismiss', { name: worker.name })}
              disabled={!online}
              onPress={() => onDismiss(match)}
            />
          )}
          <InviteButton compact job={job} workerId={workerId} invited={invited} />
        </>
      }
    />
  );
});
