import { useShallow } from 'zustand/react/shallow';
import { changes, type QueuedChange } from '@/state/changes';

/** The changes that the server has yet to hear, of one job or of all. Screens lay them over its answers. */
export function useWaitingChanges(jobId?: string): QueuedChange[] {
  return changes.useValue(
    useShallow(({ waiting }) => waiting.filter((one) => !jobId || one.jobId === jobId)),
  );
}
