import { withDayToggled } from '@hiring/domain/job-form';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import { useField } from '@/hooks/job-form/useField';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { WEEK } from '@/locales/format';
import { Place } from './Place';

export function DaysField(): ReactElement {
  const t = useText();
  const format = useFormat();
  const isNarrow = useWindowDimensions().width < 360;
  const { change } = useOpenForm();
  const { value, error } = useField('days');
  return (
    <Place of={['days']}>
      <Field label={t('jobForm.workingDays')} error={error}>
        <View role="group" aria-label={t('jobForm.workingDays')} style={[layout.wrap, styles.week]}>
          {WEEK.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={format.weekday(weekday)}
              checked={value.includes(weekday)}
              onPress={() => change((form) => withDayToggled(form, weekday))}
              style={[styles.day, isNarrow && styles.fourToALine]}
            />
          ))}
        </View>
      </Field>
    </Place>
  );
}

const styles = StyleSheet.create({
  week: { columnGap: 2, rowGap: space.xs },
  day: { flexGrow: 1, maxWidth: '30%', paddingHorizontal: 6 },
  fourToALine: { flexGrow: 0, minWidth: '24%' },
});
