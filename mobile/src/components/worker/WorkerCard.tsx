import { STRONG_SCORE, type Reach } from '@hiring/domain/match-score';
import { convertPay } from '@hiring/domain/pay';
import type { Job } from '@hiring/domain/schemas/job';
import type { Worker } from '@hiring/domain/schemas/worker';
import { looseKey } from '@hiring/domain/text';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { Avatar } from './Avatar';

const TOP_SKILLS = 3;

/** What a row needs of its job. It leaves out the counts, which change with every decision. */
type JobTerms = Pick<Job, 'category' | 'cityId' | 'locality' | 'payUnit'>;

interface Props {
  job: JobTerms;
  worker: Worker;
  score: number;
  reach: Pick<Reach, 'distanceKm'>;
  onPress: () => void;
  isNew?: boolean;
  /** Makes the card a checkbox. */
  checked?: boolean;
  /** Badges beside the pay. */
  badges?: ReactNode;
  /** Buttons at the far end of the last line. */
  actions?: ReactNode;
}

/** One applicant or match in a list. */
export function WorkerCard({
  job,
  worker,
  score,
  reach,
  onPress,
  isNew,
  checked,
  badges,
  actions,
}: Props): ReactElement {
  const t = useText();
  const format = useFormat();
  const name = format.workerName(worker);
  const match = t('applicants.match', { score });
  const hasVideo = worker.videoUrl !== null;
  const isSameArea = worker.cityId === job.cityId && looseKey(worker.locality) === looseKey(job.locality);

  const distance = reach.distanceKm === null ? '' : ` · ${t('applicants.km', { km: reach.distanceKm })}`;
  const place = format.place(worker) + distance;
  const jobSkill = worker.skills.includes(job.category) ? format.role(job.category) : '';
  const otherSkills = worker.skills
    .filter((skill) => skill !== job.category)
    .slice(0, jobSkill ? TOP_SKILLS - 1 : TOP_SKILLS)
    .map((skill) => format.role(skill))
    .join(', ');
  const years = t('applicants.yearsShort', { count: worker.experienceYears });
  const rest = `${jobSkill && otherSkills && ', '}${otherSkills}${(jobSkill || otherSkills) && ' · '}${years}`;
  const spoken = [
    name,
    isNew && t('applicants.isNew'),
    match,
    place,
    jobSkill + rest,
    hasVideo && t('applicants.hasVideo'),
  ];

  return (
    <View style={[layout.card, styles.card, (checked ?? isNew) && styles.marked]}>
      <Tap
        aria-label={worker.erased ? name : spoken.filter(Boolean).join(', ')}
        {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
        onPress={onPress}
        style={styles.top}
      >
        {checked === undefined ? (
          <Avatar name={worker.name} />
        ) : (
          <View style={[layout.iconTile, styles.box]}>
            <Icon name={checked ? 'checkbox' : 'square-outline'} size={28} />
          </View>
        )}
        <View style={layout.fill}>
          <View style={styles.heading}>
            <Text variant="title" color={worker.erased ? 'secondary' : 'text'} style={styles.name}>
              {name}
            </Text>
            {hasVideo && <Icon name="videocam-outline" size={18} />}
            {!worker.erased && (
              <Badge tone={score >= STRONG_SCORE ? 'good' : 'plain'} label={match} style={styles.end} />
            )}
          </View>
          <Text variant="small" color="secondary">
            {worker.erased ? t('contact.withheld.erased') : place}
          </Text>
          {!worker.erased && (
            <Text variant="small" color="secondary">
              <Text variant="small" color="secondary" bold>
                {jobSkill}
              </Text>
              {rest}
            </Text>
          )}
        </View>
      </Tap>
      <View style={[layout.wrap, styles.bottom]}>
        {/* A thumb expects the whole card to open; a screen reader has the button above. */}
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={[layout.wrap, styles.facts]}>
          {!worker.erased && (
            <Text variant="control" bold>
              {format.pay(convertPay(worker.expectedPay, worker.expectedPayUnit, job.payUnit), job.payUnit)}
            </Text>
          )}
          {isNew && <Badge tone="navy" label={t('applicants.isNew')} />}
          {badges}
          {isSameArea && <Badge tone="good" label={t('applicants.sameArea')} />}
          {!worker.active && !worker.erased && <Badge tone="grey" label={t('applicants.inactive')} />}
        </Pressable>
        {actions && <View style={[layout.wrap, styles.end]}>{actions}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderWidth: 2, borderColor: colors.card, borderRadius: radius.lg },
  marked: { borderColor: colors.navy },
  top: { flexDirection: 'row', gap: space.md, padding: space.md, paddingBottom: space.xs },
  box: { backgroundColor: colors.card },
  // The score moves under a long name, instead of squeezing it.
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  name: { maxWidth: '100%' },

  end: { marginLeft: 'auto', maxWidth: '100%' },
  bottom: { paddingHorizontal: space.md, paddingBottom: space.md, rowGap: space.xs },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', rowGap: space.xs },
});
