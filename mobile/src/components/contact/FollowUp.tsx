import type { Outcome } from '@hiring/domain/contact';
import type { Decision } from '@hiring/domain/status';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InviteButton } from '@/components/matches/InviteButton';
import { layout } from '@/components/ui/layout';
import { DecisionButtons } from '@/components/worker/DecisionButtons';
import { FilledOffer } from '@/components/worker/FilledOffer';
import { queueDecision, type Verdict } from '@/hooks/applicants/review';
import { useCandidate } from '@/hooks/applicants/useCandidate';
import { useContact } from '@/hooks/contact/useContact';
import { useJob } from '@/hooks/jobs/useJobs';
import type { Call } from '@/state/contact';
import { WhatsAppButton } from './ReachButtons';

const VERDICTS: Partial<Record<Outcome, Verdict[]>> = {
  interested: ['shortlisted', 'hired'],
  not_interested: ['rejected'],
};

/** What an outcome naturally leads to. */
export function FollowUp({ call, outcome }: { call: Call; outcome: Outcome }): ReactElement | null {
  const { jobId, workerId, name } = call;
  const job = useJob(jobId).data;
  const { candidate } = useCandidate(jobId, workerId, false);
  const { whatsApp } = useContact();
  if (!job || !candidate) return null;
  const { application, invited, worker } = candidate;
  const { phone } = worker;

  if (outcome === 'no_answer')
    return phone ? (
      <WhatsAppButton onPress={() => void whatsApp(job, { jobId, workerId, name }, phone)} />
    ) : null;
  if (!application)
    return outcome === 'interested' ? <InviteButton job={job} workerId={workerId} invited={invited} /> : null;
  const verdicts = VERDICTS[outcome];
  if (!verdicts || application.status === 'withdrawn') return null;
  const person = { application, name, erased: worker.erased };
  const decide = (to: Decision): void => queueDecision(person, to);
  return (
    <View style={layout.stack}>
      <DecisionButtons person={person} verdicts={verdicts} onDecide={decide} onTakeBack={decide} />
      {application.status === 'hired' && <FilledOffer job={job} />}
    </View>
  );
}
