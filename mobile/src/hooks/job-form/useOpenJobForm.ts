import type { Job } from '@hiring/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

export function useOpenJobForm(): { edit: (job: Job) => void; postAgain: (job: Job) => void } {
  const navigation = useNavigation();
  return {
    edit: (job) => navigation.navigate('JobForm', { jobId: job.id, basedOn: job.id }),
    postAgain: (job) => navigation.navigate('JobForm', { jobId: randomUUID(), basedOn: job.id }),
  };
}
