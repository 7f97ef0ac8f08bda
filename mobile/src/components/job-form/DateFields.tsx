import { dayAfter, todayInIndia, type Day } from '@hiring/domain/calendar';
import { isOneDay, withStartDate } from '@hiring/domain/job-form';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, chipStyles } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useField, useValues } from '@/hooks/job-form/useField';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { Picker } from './Picker';
import { Place } from './Place';

interface DateChipProps {
  label: string;
  value: Day | null;
  min: Day;
  /** The value is not one that a chip beside this one stands for. */
  chosen: boolean;
  onPick: (day: Day) => void;
}

function DateChip({ chosen, ...picker }: DateChipProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const day = picker.value ? format.day(picker.value) : undefined;
  return (
    <Picker {...picker} mode="date" spoken={day} style={[chipStyles.chip, chosen && chipStyles.checked]}>
      <Text variant="control" color={chosen ? 'onNavy' : 'dark'}>
        {chosen ? day : t('jobForm.pickDate')}
      </Text>
    </Picker>
  );
}

export function StartDateField(): ReactElement {
  const t = useText();
  const { change } = useOpenForm();
  const { value, error } = useField('startDate');
  const today = todayInIndia();
  const tomorrow = dayAfter(today);
  const pick = (day: Day): void => change((form) => withStartDate(form, day));
  return (
    <Place of={['startDate']}>
      <Field label={t('jobForm.startDate')} error={error}>
        <View style={layout.wrap}>
          <Chip label={t('jobForm.today')} checked={value === today} onPress={() => pick(today)} />
          <Chip label={t('jobForm.tomorrow')} checked={value === tomorrow} onPress={() => pick(tomorrow)} />
          <DateChip
            label={t('jobForm.startDate')}
            value={value}
            min={today}
            chosen={value !== today && value !== tomorrow}
            onPick={pick}
          />
        </View>
      </Field>
    </Place>
  );
}

export function EndDateField(): ReactElement {
  const t = useText();
  const { startDate } = useValues('startDate');
  const { value, onChange, error } = useField('endDate');
  const oneDay = isOneDay({ startDate, endDate: value });
  const hasLastDay = value !== null && !oneDay;
  return (
    <Place of={['endDate']}>
      <Field optional label={t('jobForm.endDate')} error={error}>
        <View style={layout.wrap}>
          <Chip
            role="checkbox"
            label={t('jobForm.oneDay')}
            checked={oneDay}
            onPress={() => onChange(oneDay ? null : startDate)}
          />
          <DateChip
            label={t('jobForm.endDate')}
            value={value}
            min={startDate}
            chosen={hasLastDay}
            onPick={onChange}
          />
          {hasLastDay && (
            <IconButton icon="close" label={t('jobForm.clearEnd')} onPress={() => onChange(null)} />
          )}
        </View>
      </Field>
    </Place>
  );
}
