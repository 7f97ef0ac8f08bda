import type { ApplicationStatus } from '@hiring/domain/status';
import type { ReactElement } from 'react';
import { Badge, type Tone } from '@/components/ui/Badge';
import { useText } from '@/hooks/useText';

const TONES: Partial<Record<ApplicationStatus, Tone>> = {
  shortlisted: 'plain',
  hired: 'good',
  rejected: 'bad',
  withdrawn: 'grey',
};

/** Nothing for someone who is still to be reviewed. */
export function ApplicationBadge({ status }: { status: ApplicationStatus }): ReactElement | null {
  const t = useText();
  const tone = TONES[status];
  return tone ? <Badge tone={tone} label={t(`applicants.status.${status}`)} /> : null;
}
