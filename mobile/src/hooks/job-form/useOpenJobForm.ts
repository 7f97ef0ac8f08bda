import { STEPS, type Step } from '@hiring/domain/job-form';
import type { Job } from '@hiring/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { drafts } from '@/state/drafts';

export const NEW_JOB = 'new';

/** A step with the earlier ones under it, so that Back finds them. */
export function stackUpTo(step: Step): { index: number; routes: { name: Step }[] } {
  const index = STEPS.indexOf(step);
  return { index, routes: STEPS.slice(0, index + 1).map((name) => ({ name })) };
}

interface Openers {
  post: () => void;
  resume: (jobId: string) => void;
  edit: (job: Job) => void;
  postAgain: (job: Job) => void;
}

export function useOpenJobForm(): Openers {
  const navigation = useNavigation();
  const open = (jobId: string, source: string, step: Step): void =>
    navigation.navigate('JobForm', { jobId, source, state: stackUpTo(step) });
  return {
    post: () => open(randomUUID(), NEW_JOB, 'Role'),
    resume(jobId) {
      const draft = drafts.get()[jobId];
      // A draft that only the server holds is complete.
      open(jobId, draft ? NEW_JOB : jobId, draft?.step ?? 'Location');
    },
    edit: (job) => open(job.id, job.id, 'Role'),
    postAgain: (job) => open(randomUUID(), job.id, 'Location'),
  };
}
