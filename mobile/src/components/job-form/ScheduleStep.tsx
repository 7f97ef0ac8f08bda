import { isOneDay } from '@hiring/domain/job-form';
import type { ReactElement } from 'react';
import { useValues } from '@/hooks/job-form/useField';
import { EndDateField, StartDateField } from './DateFields';
import { DaysField } from './DaysField';
import { HoursField } from './HoursField';
import { JobTypeSwitch } from './JobTypeSwitch';
import { PayField } from './PayField';

export function ScheduleStep(): ReactElement {
  const form = useValues('jobType', 'startDate', 'endDate');
  return (
    <>
      <JobTypeSwitch />
      <StartDateField />
      {form.jobType !== 'permanent' && <EndDateField />}
      {!isOneDay(form) && <DaysField />}
      <HoursField />
      <PayField />
    </>
  );
}
