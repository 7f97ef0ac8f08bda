import type { Job } from '@hiring/domain/schemas/job';
import { useState, type ReactElement } from 'react';
import { JobMoveConfirm } from '@/components/jobs/JobMoveConfirm';
import { Notice } from '@/components/ui/Notice';
import { useText } from '@/hooks/useText';

/** Offers Mark filled once an active job has its headcount. */
export function FilledOffer({ job }: { job: Job }): ReactElement {
  const t = useText();
  const [asking, setAsking] = useState(false);
  const action = { label: t('jobs.move.filled.action'), onPress: () => setAsking(true) };
  return (
    <>
      {job.status === 'active' && job.hiredCount >= job.headcount && (
        <Notice tone="good" message={t('jobs.allHired')} action={action} />
      )}
      {asking && <JobMoveConfirm job={job} to="filled" onClose={() => setAsking(false)} />}
    </>
  );
}
