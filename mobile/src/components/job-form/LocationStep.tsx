import { LIMITS } from '@hiring/domain/limits';
import { characterCount } from '@hiring/domain/text';
import { memo, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { CityField } from '@/components/account/CityField';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { useField, useValues } from '@/hooks/job-form/useField';
import { useFollowedInput } from '@/hooks/job-form/useFieldScroll';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useLocalities } from '@/hooks/job-form/useMarket';
import { useSettled } from '@/hooks/job-form/useSettled';
import { useText } from '@/hooks/useText';
import { Place } from './Place';
import { Review } from './Review';
import { UnlikelyUnit } from './UnlikelyUnit';

function JobCityField(): ReactElement {
  return (
    <Place of={['cityId']}>
      <CityField {...useField('cityId')} />
    </Place>
  );
}

const Suggestions = memo(function Suggestions({ typed }: { typed: string }): ReactElement | null {
  const { change } = useOpenForm();
  const names = useLocalities(useValues('cityId').cityId, typed).filter((name) => name !== typed);
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layout.row}
    >
      {names.map((locality) => (
        <Chip
          key={locality}
          label={locality}
          onPress={() => {
            Keyboard.dismiss();
            change((form) => ({ ...form, locality }));
          }}
        />
      ))}
    </ScrollView>
  );
});

function LocalityField(): ReactElement {
  const t = useText();
  const { value, onChange, error } = useField('locality');
  return (
    <Place of={['locality']}>
      <TextField
        {...useFollowedInput('locality')}
        label={t('jobForm.locality')}
        placeholder={t('jobForm.localityHint')}
        autoCapitalize="words"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        error={error}
      />
      <Suggestions typed={useSettled(value)} />
    </Place>
  );
}

function DescriptionField(): ReactElement {
  const t = useText();
  const { value, onChange, error } = useField('description');
  return (
    <Place of={['description']}>
      <TextField
        {...useFollowedInput('description')}
        optional
        multiline
        label={t('jobForm.description')}
        placeholder={t('jobForm.descriptionHint')}
        aside={t('jobForm.counter', { used: characterCount(value), limit: LIMITS.description })}
        value={value}
        onChangeText={onChange}
        error={error}
        style={styles.description}
      />
    </Place>
  );
}

export function LocationStep(): ReactElement {
  const { payAmount } = useValues('payAmount');
  return (
    <>
      {/* First, since Publish can be tapped without ever scrolling down to the review. */}
      <UnlikelyUnit typed={payAmount} />
      <JobCityField />
      <LocalityField />
      <DescriptionField />
      <Review />
    </>
  );
}

// Long text scrolls inside the box, which then always fits above the keyboard.
const styles = StyleSheet.create({ description: { minHeight: 64, maxHeight: 140 } });
