import { todayInIndia } from '@hiring/domain/calendar';
import type { Job } from '@hiring/domain/schemas/job';
import { canMoveJob } from '@hiring/domain/status';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Money } from '@/components/ui/Money';
import { Notice } from '@/components/ui/Notice';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useOpenJobForm } from '@/hooks/job-form/useOpenJobForm';
import type { JobMove } from '@/hooks/jobs/useJobChanges';
import { useJobText } from '@/hooks/jobs/useJobText';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { JobMoveConfirm } from './JobMoveConfirm';
import { StatusBadge } from './StatusBadge';
import { UnsavedChanges } from './UnsavedChanges';

const MOVES: JobMove[] = ['filled', 'closed', 'active'];

export function JobSummary({ job, onSeeHired }: { job: Job; onSeeHired: () => void }): ReactElement {
  const t = useText();
  const format = useFormat();
  const text = useJobText();
  const open = useOpenJobForm();
  const [move, setMove] = useState<JobMove | null>(null);

  const isActive = job.status === 'active';
  const offer = ((): { to: JobMove; message: string } | null => {
    if (!isActive) return null;
    if (job.hiredCount >= job.headcount) return { to: 'filled', message: t('jobs.allHired') };
    if (job.endDate === null || job.endDate >= todayInIndia()) return null;
    return { to: 'closed', message: t('jobs.pastEnd', { day: format.date(job.endDate) }) };
  })();
  const actionFor = (to: JobMove): { label: string; onPress: () => void } => ({
    label: t(`jobs.move.${to}.action`),
    onPress: () => setMove(to),
  });
  const actions = [
    ...(job.status === 'filled' ? [] : [{ label: t('jobs.edit'), onPress: () => open.edit(job) }]),
    { label: t('jobs.postAgain'), onPress: () => open.postAgain(job) },
    ...MOVES.filter((to) => canMoveJob(job.status, to) && to !== offer?.to).map(actionFor),
  ];

  return (
    <View style={[layout.hero, styles.card]}>
      <View>
        <View style={[layout.wrap, layout.spread, styles.top]}>
          <Money paise={job.payAmount} unit={job.payUnit} />
          <View style={layout.row}>
            <Tap disabled={job.hiredCount === 0} onPress={onSeeHired} style={styles.hired}>
              <Text variant="small" color="onNavySoft" style={job.hiredCount > 0 && styles.link}>
                {t('jobs.hired', { hired: job.hiredCount, headcount: job.headcount })}
              </Text>
            </Tap>
            <StatusBadge status={job.status} />
          </View>
        </View>
        <Text variant="small" color="onNavySoft">
          {text.dates(job)}
        </Text>
        <View style={[layout.wrap, layout.spread, styles.top]}>
          <Text variant="small" color="onNavySoft">
            {text.hours(job)}
          </Text>
          {isActive && (
            <Text variant="small" color="onNavy" bold>
              {job.matchCount === 0 ? t('jobs.noMatches') : t('jobs.matches', { count: job.matchCount })}
            </Text>
          )}
        </View>
      </View>
      <UnsavedChanges job={job} />
      {offer && (
        <Notice
          tone={offer.to === 'filled' ? 'good' : 'warn'}
          message={offer.message}
          action={actionFor(offer.to)}
        />
      )}
      <View style={[layout.wrap, styles.actions]}>
        {actions.map((action) => (
          <Button key={action.label} compact variant="onNavy" style={styles.action} {...action} />
        ))}
      </View>
      {move && <JobMoveConfirm job={job} to={move} onClose={() => setMove(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  top: { rowGap: 0 },
  hired: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  actions: { gap: space.xs },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
});
