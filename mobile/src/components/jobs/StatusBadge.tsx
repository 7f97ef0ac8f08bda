import type { JobStatus } from '@hiring/domain/status';
import type { ReactElement } from 'react';
import { Badge, type Tone } from '@/components/ui/Badge';
import { useText } from '@/hooks/useText';

const TONES: Record<JobStatus, Tone> = { draft: 'warn', active: 'good', filled: 'plain', closed: 'grey' };

export function StatusBadge({ status }: { status: JobStatus }): ReactElement {
  const t = useText();
  return <Badge label={t(`jobs.status.${status}`)} tone={TONES[status]} />;
}
