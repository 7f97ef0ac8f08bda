import { withJobType } from '@hiring/domain/job-form';
import { JOB_TYPES } from '@hiring/domain/roles';
import type { ReactElement } from 'react';
import { Segments } from '@/components/ui/Segments';
import { useValues } from '@/hooks/job-form/useField';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useText } from '@/hooks/useText';

export function JobTypeSwitch(): ReactElement {
  const t = useText();
  const { change } = useOpenForm();
  const { jobType } = useValues('jobType');
  return (
    <Segments
      label={t('jobForm.jobType')}
      options={JOB_TYPES.map((value) => ({ value, label: t(`format.jobType.${value}`) }))}
      value={jobType}
      onChange={(chosen) => change((form) => withJobType(form, chosen))}
    />
  );
}
