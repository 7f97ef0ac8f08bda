import { LIMITS } from '@hiring/domain/limits';
import { readHeadcount } from '@hiring/domain/schemas/job-form';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { size, typography } from '@/constants/tokens';
import { useField } from '@/hooks/job-form/useField';
import { useFollowedInput } from '@/hooks/job-form/useFieldScroll';
import { useText } from '@/hooks/useText';
import { Place } from './Place';

export function HeadcountField(): ReactElement {
  const t = useText();
  const { value, onChange, error } = useField('headcount');
  const count = readHeadcount(value).value;
  const step = (by: number) => () => onChange(String(count === undefined ? 1 : count + by));
  return (
    <Place of={['headcount']}>
      <View style={[layout.wrap, layout.spread]}>
        <Text variant="label">{t('jobForm.headcount')}</Text>
        <View style={layout.row}>
          <IconButton icon="remove" label={t('jobForm.fewer')} disabled={count === 1} onPress={step(-1)} />
          <Input
            {...useFollowedInput('headcount')}
            label={t('jobForm.headcount')}
            invalid={Boolean(error)}
            inputMode="numeric"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            boxStyle={styles.box}
            style={styles.count}
          />
          <IconButton
            icon="add"
            label={t('jobForm.more')}
            disabled={count === LIMITS.headcount}
            onPress={step(1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </Place>
  );
}

const styles = StyleSheet.create({
  box: { width: size.control, minHeight: size.tile, paddingHorizontal: 0 },
  count: { textAlign: 'center', fontWeight: typography.title.fontWeight },
});
