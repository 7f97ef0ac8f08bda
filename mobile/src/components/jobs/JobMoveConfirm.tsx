import type { Job } from '@hiring/domain/schemas/job';
import type { ReactElement } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { useMoveJob, type JobMove } from '@/hooks/jobs/useJobChanges';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';

const ICONS = { filled: 'checkmark-done-outline', closed: 'lock-closed-outline', active: 'refresh' } as const;

interface Props {
  job: Job;
  to: JobMove;
  onClose: () => void;
}

export function JobMoveConfirm({ job, to, onClose }: Props): ReactElement {
  const t = useText();
  const move = useMoveJob(job.id);
  const onSuccess = (): void => {
    showToast(t(`jobs.move.${to}.done`));
    onClose();
  };
  return (
    <Confirm
      icon={ICONS[to]}
      danger={to === 'closed'}
      title={t(`jobs.move.${to}.title`)}
      message={t(`jobs.move.${to}.message`)}
      confirmLabel={move.error?.isPassing ? t('common.retry') : t(`jobs.move.${to}.confirm`)}
      busy={move.isPending}
      onConfirm={() => move.mutate(to, { onSuccess })}
      onCancel={onClose}
    >
      {move.error && <Notice tone="bad" message={move.error.message} />}
    </Confirm>
  );
}
