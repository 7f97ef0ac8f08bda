import type { Candidate } from '@hiring/domain/schemas/candidate';
import type { Job } from '@hiring/domain/schemas/job';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactHistory } from '@/components/contact/ContactHistory';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { VideoIntro } from '@/components/video/VideoIntro';
import { space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { showContactStep } from '@/state/contact';
import { PrivateNote } from './PrivateNote';
import { ProfileRow } from './ProfileRow';
import { ScoreReasons } from './ScoreReasons';
import { WorkerHero } from './WorkerHero';

interface Props {
  job: Job;
  candidate: Candidate;
  /** Only who they are and why they score as they do. */
  brief: boolean;
}

export function WorkerDetails({ job, candidate, brief }: Props): ReactElement {
  const t = useText();
  const { worker, application, contacts, phoneWithheld, videoRequestedAt } = candidate;
  const { name, phone } = worker;
  if (worker.erased)
    return (
      <EmptyState
        icon="person-remove-outline"
        title={t('applicants.erasedName')}
        hint={t('contact.withheld.erased')}
      />
    );

  const person = { jobId: job.id, workerId: worker.id, name };
  const canAskForVideo = application?.status !== 'withdrawn';
  return (
    <>
      <WorkerHero job={job} worker={worker} />
      {phoneWithheld && <Notice tone="warn" message={t(`contact.withheld.${phoneWithheld}`)} />}
      {!worker.active && <Notice tone="warn" message={t('applicants.inactiveHint')} />}
      <ScoreReasons job={job} candidate={candidate} />
      {!brief && (worker.videoUrl !== null || canAskForVideo) && (
        <VideoIntro jobId={job.id} worker={worker} requestedAt={videoRequestedAt} />
      )}
      {!brief && (application !== null || phone !== null || contacts.length > 0) && (
        <View style={[layout.card, styles.record]}>
          <ContactHistory person={person} contacts={contacts} />
          {application && <PrivateNote person={{ application, name }} />}
          {phone && (
            <ProfileRow
              icon="chatbox-ellipses-outline"
              label={t('contact.chooseMessage')}
              onPress={() => showContactStep({ ...person, phone, kind: 'message' })}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ record: { gap: 0, paddingVertical: space.sm } });
