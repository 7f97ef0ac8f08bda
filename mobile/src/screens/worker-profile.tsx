import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { JobGone } from '@/components/applicants/JobGone';
import { Screen } from '@/components/frame/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { FailureNotice } from '@/components/ui/Notice';
import { Waiting } from '@/components/ui/Waiting';
import { FilledOffer } from '@/components/worker/FilledOffer';
import { Pager } from '@/components/worker/Pager';
import { WorkerActions } from '@/components/worker/WorkerActions';
import { WorkerDetails } from '@/components/worker/WorkerDetails';
import { useMarkSeen } from '@/hooks/applicants/review';
import { useCandidate } from '@/hooks/applicants/useCandidate';
import { useTrail } from '@/hooks/applicants/useTrail';
import { useKeyboardOpen } from '@/hooks/device/useKeyboardOpen';
import { useJob } from '@/hooks/jobs/useJobs';
import { usePainted } from '@/hooks/usePainted';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';

export function WorkerProfileScreen({ route, navigation }: ScreenProps<'Worker'>): ReactElement {
  const t = useText();
  const { jobId, workerId } = route.params;
  // What is read first is painted first; the video, the buttons and the request follow in the next frame.
  const brief = !usePainted();
  const jobQuery = useJob(jobId);
  const { candidate: known, query } = useCandidate(jobId, workerId, !brief);
  const trail = useTrail(jobId, workerId);
  // On a small phone the buttons and the keyboard together would leave the note no room.
  const typing = useKeyboardOpen();

  const isJobGone = jobQuery.error?.isPassing === false;
  const isWorkerGone = query.error?.isPassing === false;
  const job = isJobGone ? undefined : jobQuery.data;
  const candidate = isWorkerGone ? undefined : known;
  useMarkSeen(candidate);

  function open(id: string): void {
    if (navigation.isFocused()) navigation.setParams({ workerId: id });
  }

  function content(): ReactElement {
    if (isJobGone) return <JobGone />;
    if (isWorkerGone)
      return (
        <EmptyState
          icon="person-remove-outline"
          title={t('applicants.workerGone')}
          hint={t('applicants.workerGoneHint')}
        />
      );
    if (!job || !candidate) return <Waiting query={job ? query : jobQuery} />;
    return (
      <>
        <FilledOffer job={job} />
        <WorkerDetails job={job} candidate={candidate} brief={brief} />
        <FailureNotice failure={query.error} onRetry={() => void query.refetch()} />
      </>
    );
  }

  const role = candidate?.application ? 'applicant' : 'smartMatch';
  const hired = job?.hiredCount
    ? ` · ${t('jobs.hired', { hired: job.hiredCount, headcount: job.headcount })}`
    : '';
  const actions = job && candidate && (
    <WorkerActions
      job={job}
      candidate={candidate}
      onDecided={() => trail?.next && open(trail.next)}
      onUndone={() => open(workerId)}
    />
  );
  return (
    <Screen
      header={
        <Header title={t(`applicants.${candidate ? role : 'worker'}`)} subtitle={job && job.title + hired} />
      }
      footer={
        !typing &&
        !brief &&
        (trail ?? actions) && (
          <>
            {trail && <Pager trail={trail} onOpen={open} />}
            {actions}
          </>
        )
      }
    >
      <ScrollView key={workerId} keyboardShouldPersistTaps="handled" contentContainerStyle={layout.list}>
        {content()}
      </ScrollView>
    </Screen>
  );
}
