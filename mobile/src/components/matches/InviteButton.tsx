import type { Job } from '@hiring/domain/schemas/job';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useOnline } from '@/hooks/device/useOnline';
import { useInvite } from '@/hooks/matches/useMatches';
import { useText } from '@/hooks/useText';

interface Props {
  job: Pick<Job, 'id' | 'status'>;
  workerId: string;
  invited: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function InviteButton({ job, workerId, invited, compact, style }: Props): ReactElement {
  const t = useText();
  const online = useOnline();
  const { invite, busy } = useInvite(job.id, workerId);
  return (
    <Button
      label={t(invited ? 'matches.invited' : 'matches.invite')}
      icon={invited && <Icon name="checkmark" size={18} color="secondary" />}
      disabled={invited || !online || job.status !== 'active'}
      busy={busy}
      compact={compact}
      style={style}
      onPress={invite}
    />
  );
}
