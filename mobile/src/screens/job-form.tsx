import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/frame/Screen';
import { FormSteps } from '@/components/job-form/FormSteps';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { Waiting } from '@/components/ui/Waiting';
import { useJobIsPosted } from '@/hooks/job-form/useJobIsPosted';
import { NEW_JOB } from '@/hooks/job-form/useOpenJobForm';
import { useJob } from '@/hooks/jobs/useJobs';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';

function FormFromJob({ jobId, source }: { jobId: string; source: string }): ReactElement {
  const t = useText();
  const job = useJob(source);
  if (job.data) return <FormSteps jobId={jobId} source={job.data} />;
  return (
    <Screen header={<Header title={t(source === jobId ? 'jobForm.editTitle' : 'jobForm.title')} />}>
      <View style={layout.list}>
        <Waiting query={job} />
      </View>
    </Screen>
  );
}

export function JobFormScreen({ route, navigation }: ScreenProps<'JobForm'>): ReactElement | null {
  const { jobId, source } = route.params;
  const isPosted = useJobIsPosted(jobId, source);
  useEffect(() => {
    if (isPosted) navigation.popToTop();
  }, [isPosted, navigation]);

  if (isPosted) return null;
  return source === NEW_JOB ? (
    <FormSteps key={jobId} jobId={jobId} />
  ) : (
    <FormFromJob key={jobId} jobId={jobId} source={source} />
  );
}
