import { fitOf, POINTS, STRONG_SCORE } from '@hiring/domain/match-score';
import { payGap } from '@hiring/domain/pay';
import type { Candidate } from '@hiring/domain/schemas/candidate';
import type { Job } from '@hiring/domain/schemas/job';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

/** "Why 85%": the three parts of the score in words. */
export const ScoreReasons = memo(function ScoreReasons({
  job,
  candidate,
}: {
  job: Job;
  candidate: Candidate;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const { worker, near, distanceKm } = candidate;
  const { score, reasons } = fitOf(job, worker, near);

  const elsewhere = near ? 'nearby' : 'far';
  const place = reasons.place === POINTS.sameCity ? 'sameCity' : elsewhere;
  const gap = payGap(worker.expectedPay, worker.expectedPayUnit, job.payAmount, job.payUnit);
  const pay = gap > 0 ? 'payMore' : 'payLess';
  const lines = [
    [
      reasons.skill,
      t(`applicants.reason.${reasons.skill ? 'skill' : 'noSkill'}`, { role: format.role(job.category) }),
    ],
    [reasons.place, t(`applicants.reason.${place}`, { city: format.city(worker.cityId), km: distanceKm })],
    [
      reasons.pay,
      t(`applicants.reason.${gap === 0 ? 'paySame' : pay}`, {
        gap: format.payInWords(Math.abs(gap), job.payUnit),
      }),
    ],
  ] as const;

  return (
    <View style={layout.card}>
      <View style={[layout.wrap, layout.spread]}>
        <Text role="heading" variant="title">
          {t('applicants.why', { score })}
        </Text>
        {score >= STRONG_SCORE && <Badge tone="good" label={t('applicants.filter.strong')} />}
      </View>
      {lines.map(([points, words]) => (
        <View key={words} style={layout.row}>
          <Icon
            name={points ? 'checkmark-circle-outline' : 'alert-circle-outline'}
            size={20}
            color={points ? 'good' : 'warn'}
          />
          <Text style={layout.fill}>{words}</Text>
          <Text variant="control" bold style={styles.points}>
            {points ? `+${points}` : '0'}
          </Text>
        </View>
      ))}
      {worker.expectedPayUnit !== job.payUnit && (
        <Text variant="small" color="secondary">
          {t('applicants.payBasis')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ points: { flexShrink: 0 } });
