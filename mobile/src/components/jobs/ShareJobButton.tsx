import type { Job } from '@hiring/domain/schemas/job';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useShareJob } from '@/hooks/jobs/useShareJob';
import { useText } from '@/hooks/useText';

export function ShareJobButton({ job }: { job: Job }): ReactElement {
  const t = useText();
  const share = useShareJob(job);
  return (
    <IconButton
      variant="plain"
      icon="share-social-outline"
      color="text"
      label={t('jobs.share')}
      onPress={share}
    />
  );
}
