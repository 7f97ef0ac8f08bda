import { convertPay } from '@hiring/domain/pay';
import type { Job } from '@hiring/domain/schemas/job';
import type { Worker } from '@hiring/domain/schemas/worker';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { layout } from '@/components/ui/layout';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { Avatar } from './Avatar';

/** A word this long does not fit beside the avatar at the largest text size. */
const LONG_WORD = /\S{10}/;

export const WorkerHero = memo(function WorkerHero({
  job,
  worker,
}: {
  job: Job;
  worker: Worker;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const { name, expectedPay, expectedPayUnit, experienceYears, languages } = worker;
  const skills = [...worker.skills].sort((a, b) => Number(b === job.category) - Number(a === job.category));
  const isLong = LONG_WORD.test(name);
  const facts = [
    format.place(worker),
    t('applicants.years', { count: experienceYears }),
    languages.map((language) => format.spokenLanguage(language)).join(', '),
  ];
  return (
    <View style={layout.hero}>
      <View style={[isLong ? layout.wrap : layout.row, styles.person]}>
        <Avatar large name={name} />
        <View style={isLong ? layout.grow : layout.fill}>
          <Text role="heading" variant={isLong ? 'heading' : 'display'} color="onNavy">
            {name}
          </Text>
          {facts.filter(Boolean).map((fact) => (
            <Text key={fact} variant="small" color="onNavySoft">
              {fact}
            </Text>
          ))}
        </View>
      </View>
      <View style={layout.wrap}>
        {skills.map((skill) => (
          <Badge key={skill} label={format.role(skill)} />
        ))}
        <View style={styles.pay}>
          <Money paise={convertPay(expectedPay, expectedPayUnit, job.payUnit)} unit={job.payUnit} />
          {expectedPayUnit !== job.payUnit && (
            <Text variant="small" color="onNavySoft">
              {t('applicants.asked', { pay: format.pay(expectedPay, expectedPayUnit) })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  person: { gap: space.md },
  pay: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
});
