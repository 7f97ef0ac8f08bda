import type { Job } from '@hiring/domain/schemas/job';
import { useText } from '@/hooks/useText';
import { shareText } from '@/services/device/share';
import { showToast } from '@/state/toast';
import { useJobText } from './useJobText';

export function useShareJob(job: Job): () => void {
  const t = useText();
  const text = useJobText();
  return () =>
    void shareText(text.message(job)).then(
      (result) => result === 'copied' && showToast(t('jobs.copied')),
      () => showToast(t('jobs.shareFailed')),
    );
}
