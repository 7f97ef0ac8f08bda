import type { Match } from '@hiring/domain/schemas/match';
import type { ReactElement } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { FailureNotice } from '@/components/ui/Notice';
import { useDismissMatch } from '@/hooks/matches/useMatches';
import { useText } from '@/hooks/useText';

/** Asks first, since a dismissed match does not come back. */
export function DismissMatch({ match, onClose }: { match: Match; onClose: () => void }): ReactElement {
  const t = useText();
  const dismissal = useDismissMatch(match.jobId);
  const dismiss = (): void => dismissal.mutate(match.workerId, { onSuccess: onClose });
  return (
    <Confirm
      icon="person-remove-outline"
      title={t('matches.dismissTitle', { name: match.worker.name })}
      message={t('matches.dismissHint')}
      confirmLabel={t('common.dismiss')}
      busy={dismissal.isPending}
      onConfirm={dismiss}
      onCancel={onClose}
    >
      <FailureNotice failure={dismissal.error} onRetry={dismiss} />
    </Confirm>
  );
}
