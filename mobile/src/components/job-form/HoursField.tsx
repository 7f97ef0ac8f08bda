import { SHIFT_PRESETS, withHours } from '@hiring/domain/job-form';
import { endsNextDay, type Shift } from '@hiring/domain/shift';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useField } from '@/hooks/job-form/useField';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useJobText } from '@/hooks/jobs/useJobText';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { Picker } from './Picker';
import { Place } from './Place';

const PRESETS = Object.keys(SHIFT_PRESETS) as (keyof typeof SHIFT_PRESETS)[];
const ENDS = ['startTime', 'endTime'] as const;

export function HoursField(): ReactElement {
  const t = useText();
  const format = useFormat();
  const text = useJobText();
  const { change } = useOpenForm();
  const fields = { startTime: useField('startTime'), endTime: useField('endTime') };
  const shift = { startTime: fields.startTime.value, endTime: fields.endTime.value };
  const length = text.length(shift);
  const set = (hours: Partial<Shift>): void => change((form) => withHours(form, hours));
  return (
    <Place of={[...ENDS]}>
      <Field
        label={t('jobForm.hours')}
        aside={endsNextDay(shift) ? t('jobForm.endsNextDay', { length }) : length}
        error={fields.startTime.error ?? fields.endTime.error}
      >
        <View role="radiogroup" aria-label={t('jobForm.hours')} style={layout.wrap}>
          {PRESETS.map((name) => (
            <Chip
              key={name}
              label={t(`jobForm.preset.${name}`)}
              checked={ENDS.every((end) => SHIFT_PRESETS[name][end] === shift[end])}
              onPress={() => set(SHIFT_PRESETS[name])}
              style={styles.preset}
            />
          ))}
        </View>
        <View style={layout.wrap}>
          {ENDS.map((end) => (
            <Picker
              key={end}
              mode="time"
              label={t(`jobForm.${end}`)}
              value={shift[end]}
              spoken={format.time(shift[end])}
              onPick={(time) => set({ [end]: time })}
              style={[layout.field, styles.time, Boolean(fields[end].error) && layout.fieldInvalid]}
            >
              <Icon name="time-outline" size={20} color="text" />
              <Text variant="input">{format.time(shift[end])}</Text>
            </Picker>
          ))}
        </View>
      </Field>
    </Place>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, paddingHorizontal: space.sm },
  time: { flexGrow: 1, minWidth: '48%', paddingHorizontal: space.md },
});
