import { withRole, withTitle } from '@hiring/domain/job-form';
import { listedRoleFor } from '@hiring/domain/role-search';
import { useState, type ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useField, useValues } from '@/hooks/job-form/useField';
import { useFollowedInput } from '@/hooks/job-form/useFieldScroll';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { HeadcountField } from './HeadcountField';
import { JobTypeSwitch } from './JobTypeSwitch';
import { Place } from './Place';
import { RoleTiles } from './RoleTiles';

function RestoredEdit(): ReactElement | null {
  const t = useText();
  const { edited, draft, discard } = useOpenForm();
  const [discarded, setDiscarded] = useState(false);
  if (!edited || !draft.wasRestored || discarded) return null;
  const onPress = (): void => {
    discard();
    setDiscarded(true);
  };
  return (
    <Notice
      tone="warn"
      message={t('jobForm.editRestored')}
      action={{ label: t('jobForm.discard'), onPress }}
    />
  );
}

function CustomRoleField(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const format = useFormat();
  const { change } = useOpenForm();
  const { value, error } = useField('customRole');
  const listed = listedRoleFor(value);
  return (
    <Place of={['customRole']}>
      <TextField
        {...useFollowedInput('customRole')}
        label={t('jobForm.customRole')}
        value={value}
        onChangeText={(customRole) => change((form) => withRole({ ...form, customRole }, 'other', language))}
        error={error}
      />
      {listed && (
        <Notice
          message={t('jobForm.listedRole', { role: format.role(listed) })}
          action={{
            label: t('jobForm.useRole', { role: format.role(listed) }),
            onPress: () => change((form) => withRole(form, listed, language)),
          }}
        />
      )}
    </Place>
  );
}

function TitleField(): ReactElement {
  const t = useText();
  const { change } = useOpenForm();
  const { value, error } = useField('title');
  return (
    <Place of={['title']}>
      <TextField
        {...useFollowedInput('title')}
        label={t('jobForm.jobTitle')}
        value={value}
        onChangeText={(title) => change((form) => withTitle(form, title))}
        error={error}
      />
    </Place>
  );
}

export function RoleStep(): ReactElement {
  const t = useText();
  const { category } = useValues('category');
  return (
    <>
      <RestoredEdit />
      <RoleTiles />
      {category === 'other' && <CustomRoleField />}
      <TitleField />
      <HeadcountField />
      <Field label={t('jobForm.jobType')}>
        <JobTypeSwitch />
      </Field>
    </>
  );
}
