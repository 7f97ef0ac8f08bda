import type { Job } from '@hiring/domain/schemas/job';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useText } from '@/hooks/useText';
import { drafts } from '@/state/drafts';

/** Says that changes to a published job wait behind its Edit button. */
export function UnsavedChanges({ job }: { job: Job }): ReactElement | null {
  const t = useText();
  const isChanged = drafts.useValue((all) => all[job.id]?.isEdit === true);
  return isChanged && job.status !== 'filled' ? <Badge tone="warn" label={t('jobs.unsaved')} /> : null;
}
