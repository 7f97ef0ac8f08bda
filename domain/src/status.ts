export const JOB_STATUSES = ['draft', 'active', 'filled', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

const JOB_MOVES: Record<JobStatus, readonly JobStatus[]> = {
  draft: ['active'],
  active: ['filled', 'closed'],
  closed: ['active'],
  filled: [],
};

export function canMoveJob(from: JobStatus, to: JobStatus): boolean {
  return JOB_MOVES[from].includes(to);
}

/** The statuses that an employer sets. `applied` is "to review", reached again only by an undo. */
export const DECISIONS = ['applied', 'shortlisted', 'rejected', 'hired'] as const;
export type Decision = (typeof DECISIONS)[number];

export const APPLICATION_STATUSES = ['invited', ...DECISIONS, 'withdrawn'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export interface Standing {
  status: ApplicationStatus;
  /** Where an undo leads; null when there is no decision to undo. */
  previousStatus: Decision | null;
}

/** The standing after an employer's decision or undo, or null when the move is not allowed. */
export function decide({ status, previousStatus }: Standing, to: Decision): Standing | null {
  if (status === 'invited' || status === 'withdrawn') return null;
  if (to === status) return { status, previousStatus };
  if (to === previousStatus) return { status: to, previousStatus: to === 'shortlisted' ? 'applied' : null };
  return status === 'applied' || status === 'shortlisted' ? { status: to, previousStatus: status } : null;
}

/** An erased worker can still be cleared away, but not taken on. */
export function takesOn(decision: Decision): boolean {
  return decision === 'shortlisted' || decision === 'hired';
}

export function canWithdraw(status: ApplicationStatus): boolean {
  return status === 'invited' || status === 'applied' || status === 'shortlisted';
}
