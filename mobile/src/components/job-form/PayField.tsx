import { withPayUnit } from '@hiring/domain/job-form';
import { LIMITS } from '@hiring/domain/limits';
import { formatAmount, PAY_UNITS } from '@hiring/domain/pay';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { layout } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/tokens';
import { useField, useValues } from '@/hooks/job-form/useField';
import { useFollowedInput } from '@/hooks/job-form/useFieldScroll';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useSettled } from '@/hooks/job-form/useSettled';
import { useText } from '@/hooks/useText';
import { PayAdvice } from './PayAdvice';
import { Place } from './Place';

function UnitSwitch(): ReactElement {
  const t = useText();
  const { change } = useOpenForm();
  const { payUnit } = useValues('payUnit');
  return (
    <Segments
      label={t('jobForm.unitGroup')}
      options={PAY_UNITS.map((value) => ({ value, label: t(`jobForm.unit.${value}`) }))}
      value={payUnit}
      onChange={(unit) => change((form) => withPayUnit(form, unit))}
      style={styles.units}
    />
  );
}

// One element for good, which React then skips on each key.
const unitSwitch = <UnitSwitch />;

export function PayField(): ReactElement {
  const t = useText();
  const { value, onChange, error } = useField('payAmount');
  const settled = useSettled(value);
  const advice = useMemo(() => <PayAdvice typed={settled} />, [settled]);
  return (
    <Place of={['payAmount', 'payUnit']}>
      <Field label={t('jobForm.pay')} error={error}>
        <View style={layout.wrap}>
          <View style={layout.grow}>
            {/* Unseen under the box, it keeps that wide enough for the longest amount at any text size. */}
            <Text aria-hidden variant="input" style={styles.ruler}>
              ₹ {formatAmount(LIMITS.payPaise)}
            </Text>
            <Input
              {...useFollowedInput('payAmount')}
              label={t('jobForm.pay')}
              invalid={Boolean(error)}
              inputMode="decimal"
              autoComplete="off"
              prefix={<Text variant="input">₹</Text>}
              value={value}
              onChangeText={onChange}
              boxStyle={styles.box}
            />
          </View>
          {unitSwitch}
        </View>
      </Field>
      {advice}
    </Place>
  );
}

const styles = StyleSheet.create({
  ruler: { minHeight: size.control, paddingHorizontal: space.xl, paddingVertical: space.sm, opacity: 0 },
  box: { position: 'absolute', inset: 0 },
  units: { flexGrow: 2, maxWidth: '100%' },
});
