import { STEPS, stepOf, type Step } from '@hiring/domain/job-form';
import type { Job } from '@hiring/domain/schemas/job';
import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { OpenFormContext, useJobForm } from '@/hooks/job-form/useJobForm';
import type { JobFormRoutes } from '@/navigation/routes';
import { LocationStep } from './LocationStep';
import { RoleStep } from './RoleStep';
import { ScheduleStep } from './ScheduleStep';
import { StepFrame } from './StepFrame';

const { Navigator, Screen } = createNativeStackNavigator<JobFormRoutes>();

const FIELDS: Record<Step, ReactElement> = {
  Role: <RoleStep />,
  Schedule: <ScheduleStep />,
  Location: <LocationStep />,
};

function StepScreen({ route }: { route: { name: string } }): ReactElement | null {
  const step = route.name as Step;
  // Only the top two can be seen, even in mid-swipe; a Change shows the same fields as a step below them.
  const isBuried = useNavigationState(({ routes }) => !routes.slice(-2).some(({ name }) => name === step));
  return isBuried ? null : <StepFrame step={step}>{FIELDS[step]}</StepFrame>;
}

function ChangeScreen({ route }: { route: { params: JobFormRoutes['Change'] } }): ReactElement {
  const step = stepOf(route.params.field);
  return (
    <StepFrame step={step} startAt={route.params.field}>
      {FIELDS[step]}
    </StepFrame>
  );
}

/** One form under a stack of its own, so that a swipe, Android's key and a browser's Back all go back a step. */
export function FormSteps({ jobId, source }: { jobId: string; source?: Job }): ReactElement {
  return (
    <OpenFormContext value={useJobForm(jobId, source)}>
      <Navigator screenOptions={{ headerShown: false }}>
        {STEPS.map((step) => (
          <Screen key={step} name={step} component={StepScreen} />
        ))}
        <Screen name="Change" component={ChangeScreen} />
      </Navigator>
    </OpenFormContext>
  );
}
