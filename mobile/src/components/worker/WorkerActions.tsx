import type { Candidate } from '@hiring/domain/schemas/candidate';
import type { Job } from '@hiring/domain/schemas/job';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallButton, WhatsAppButton } from '@/components/contact/ReachButtons';
import { InviteButton } from '@/components/matches/InviteButton';
import { layout } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import { decideWithUndo, queueDecision, VERDICTS } from '@/hooks/applicants/review';
import { useContact } from '@/hooks/contact/useContact';
import { useFormat } from '@/hooks/useFormat';
import { DecisionButtons } from './DecisionButtons';

interface Props {
  job: Job;
  candidate: Candidate;
  onDecided: () => void;
  onUndone: () => void;
}

/**
 * The foot of a profile: decide or invite, and get in touch. Buttons that do not apply stay, disabled: in a
 * shorter foot, Undo would slide under the thumb that is tapping through a list.
 */
export function WorkerActions({ job, candidate, onDecided, onUndone }: Props): ReactElement {
  const { call, whatsApp } = useContact();
  const { worker, application, invited } = candidate;
  const { phone } = worker;
  const name = useFormat().workerName(worker);
  const person = { jobId: job.id, workerId: worker.id, name };
  const reviewed = application && { application, name, erased: worker.erased };

  return (
    <>
      {!application && <InviteButton compact job={job} workerId={worker.id} invited={invited} />}
      {reviewed && (
        <DecisionButtons
          person={reviewed}
          verdicts={VERDICTS}
          onDecide={(to) => {
            decideWithUndo([reviewed], to, onUndone);
            onDecided();
          }}
          onTakeBack={(to) => queueDecision(reviewed, to)}
        />
      )}
      <View style={layout.wrap}>
        <CallButton disabled={!phone} onPress={() => phone && void call(person, phone)} style={styles.half} />
        <WhatsAppButton
          disabled={!phone}
          onPress={() => phone && void whatsApp(job, person, phone)}
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '48%', paddingHorizontal: space.sm } });
