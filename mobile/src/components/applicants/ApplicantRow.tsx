import { isInFilter } from '@hiring/domain/applicant-view';
import type { Applicant } from '@hiring/domain/schemas/application';
import type { Job } from '@hiring/domain/schemas/job';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactButtons } from '@/components/contact/ContactButtons';
import { LastContact } from '@/components/contact/LastContact';
import { Badge } from '@/components/ui/Badge';
import { ApplicationBadge } from '@/components/worker/ApplicationBadge';
import { WorkerCard } from '@/components/worker/WorkerCard';
import { space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';

interface Props {
  job: Job;
  applicant: Applicant;
  /** Given only while several are being selected. */
  checked: boolean | undefined;
  onPress: (applicant: Applicant) => void;
}

function Row({ job, applicant, checked, onPress }: Props): ReactElement {
  const t = useText();
  const { worker, matchScore, status, note } = applicant;
  return (
    <View style={styles.row}>
      <WorkerCard
        job={job}
        worker={worker}
        score={matchScore}
        reach={applicant}
        isNew={isInFilter(applicant, 'new')}
        checked={checked}
        onPress={() => onPress(applicant)}
        badges={
          <>
            <ApplicationBadge status={status} />
            <LastContact applicant={applicant} />
            {note && <Badge tone="grey" label={t('applicants.hasNote')} />}
          </>
        }
        actions={<ContactButtons job={job} worker={worker} />}
      />
    </View>
  );
}

// A job's counts change with every decision, and a row shows none of them.
const SteadyRow = memo(
  Row,
  (a, b) =>
    a.applicant === b.applicant &&
    a.checked === b.checked &&
    a.onPress === b.onPress &&
    a.job.updatedAt === b.job.updatedAt,
);

/** A row that is out of sight takes on its next applicant after those in sight have been painted. */
export function ApplicantRow({ inSight, applicant, ...props }: Props & { inSight: boolean }): ReactElement {
  const earlier = useDeferredValue(applicant);
  return <SteadyRow {...props} applicant={inSight ? applicant : earlier} />;
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingBottom: space.md } });
