import { STEPS } from '@hiring/domain/job-form';
import type { JobFields } from '@hiring/domain/schemas/job-fields';
import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { showChangedJob } from '@/hooks/jobs/useJobChanges';
import { keys } from '@/hooks/query-keys';
import { useText } from '@/hooks/useText';
import { changeJob, publishJob } from '@/services/jobs.service';
import type { RequestFailure } from '@/services/request-failure';
import { offerPushPermission } from '@/state/push-offer';
import { showToast } from '@/state/toast';
import { useOpenForm, type FieldName } from './useJobForm';

interface Submission {
  submit: () => void;
  isPending: boolean;
  failure: RequestFailure | null;
}

/** Publish, or Save for a published job. `onProblem` gets the first field that stands in the way. */
export function useSubmitJob(onProblem: (field: FieldName) => void): Submission {
  const t = useText();
  const client = useQueryClient();
  const navigation = useNavigation().getParent();
  const { jobId, edited, draft, check, read, refuse } = useOpenForm();
  const mutationKey = ['submit', jobId];

  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: (fields: JobFields) => (edited ? changeJob : publishJob)(jobId, fields),
    // Runs even if the employer has left the form meanwhile.
    onSuccess(job) {
      draft.finish();
      showChangedJob(client, job);
      void client.invalidateQueries({ queryKey: keys.localities(job.cityId, '') });
      if (edited) showToast(t('jobForm.saved'));
      else offerPushPermission(jobId);
      if (!navigation?.isFocused()) return;
      if (edited) return navigation.goBack();
      const jobs = navigation
        .getState()
        .routes.slice(0, 1)
        .map(({ key, name }) => ({ key, name }));
      navigation.reset({
        index: 1,
        routes: [...jobs, { name: 'JobDetail', params: { jobId, screen: 'Applicants' } }],
      });
    },
    onError(failure) {
      void client.invalidateQueries({ queryKey: keys.jobLists });
      const field = refuse(failure.fields);
      if (field) onProblem(field);
    },
  });

  async function submit(): Promise<void> {
    const field = await check(STEPS);
    if (field) return onProblem(field);
    const { fields } = read();
    // Two taps can both land before the button shows that it is busy.
    if (!fields || client.isMutating({ mutationKey }) > 0) return;
    draft.markSent();
    mutate(fields);
  }

  return { submit: () => void submit(), isPending: useIsMutating({ mutationKey }) > 0, failure: error };
}
