import { STEPS, type Step } from '@hiring/domain/job-form';
import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { JobFormRoutes } from '@/navigation/routes';
import { useOpenForm, type FieldName } from './useJobForm';
import { stackUpTo } from './useOpenJobForm';

export interface Steps {
  /** The step was opened by a Change in the review, and leads back there. */
  isChange: boolean;
  next: () => void;
  back: () => void;
  leave: () => void;
}

export function useSteps(step: Step, onProblem: (field: FieldName) => void): Steps {
  const navigation = useNavigation<NativeStackNavigationProp<JobFormRoutes>>();
  const isChange = useRoute().name === 'Change';
  const { check, draft } = useOpenForm();
  const [previous, following] = [-1, 1].map((offset) => STEPS[STEPS.indexOf(step) + offset]);

  useFocusEffect(useCallback(() => draft.reach(isChange ? 'Location' : step), [draft, isChange, step]));

  function back(): void {
    const behind = isChange ? 'Location' : previous;
    // After a browser's Reload nothing lies under this step.
    if (behind && navigation.getState().index === 0) navigation.reset(stackUpTo(behind));
    else navigation.goBack();
  }

  async function next(): Promise<void> {
    const field = await check([step]);
    if (field) return onProblem(field);
    // The second tap of a double tap.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    if (isChange) back();
    else if (following) navigation.navigate(following);
  }

  return { isChange, next: () => void next(), back, leave: () => navigation.getParent()?.goBack() };
}
