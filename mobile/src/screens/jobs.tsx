import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Waiting } from '@/components/ui/Waiting';
import { useJobs } from '@/hooks/jobs/useJobs';
import { useText } from '@/hooks/useText';

export function JobsScreen(): ReactElement {
  const t = useText();
  const jobs = useJobs('active');
  return (
    <Screen header={<Header title={t('common.appName')} onBack={null} />}>
      {jobs.data?.pages.flatMap((page) => page.items).map((job) => <Text key={job.id}>{job.title}</Text>) ?? (
        <Waiting query={jobs} />
      )}
    </Screen>
  );
}
