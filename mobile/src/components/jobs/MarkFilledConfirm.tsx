import type { Job } from '@hiring/domain/schemas/job';
import type { ReactElement } from 'react';
import { JobMoveConfirm } from './JobMoveConfirm';

export function MarkFilledConfirm({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  return <JobMoveConfirm job={job} to="filled" onClose={onClose} />;
}
