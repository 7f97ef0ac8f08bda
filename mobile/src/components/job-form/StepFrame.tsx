import { stepOf, STEPS, type Step } from '@hiring/domain/job-form';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/frame/Screen';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { colors, radius, space } from '@/constants/tokens';
import { FieldScrollContext, useFieldScroll } from '@/hooks/job-form/useFieldScroll';
import { useOpenForm, type FieldName } from '@/hooks/job-form/useJobForm';
import { useSteps } from '@/hooks/job-form/useSteps';
import { useText } from '@/hooks/useText';
import type { JobFormRoutes } from '@/navigation/routes';
import { StepFooter } from './StepFooter';

interface Props {
  step: Step;
  /** The field to open at. */
  startAt?: FieldName;
  children: ReactNode;
}

export function StepFrame({ step, startAt, children }: Props): ReactElement {
  const t = useText();
  const navigation = useNavigation<NativeStackNavigationProp<JobFormRoutes>>();
  const { edited } = useOpenForm();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const pending = useRef(startAt);
  const scroll = useFieldScroll(scrollView, content);
  const show = (field: FieldName): void =>
    stepOf(field) === step ? scroll.reveal(field) : navigation.navigate('Change', { field });
  const steps = useSteps(step, show);
  const number = STEPS.indexOf(step) + 1;

  const header = (
    <>
      <Header
        title={t(edited ? 'jobForm.editTitle' : 'jobForm.title')}
        subtitle={t('jobForm.stepOf', { number, name: t(`jobForm.step.${step}`) })}
        onBack={steps.back}
        action={
          <IconButton
            variant="plain"
            icon="close"
            color="text"
            label={t('jobForm.leave')}
            onPress={steps.leave}
          />
        }
      />
      <View aria-hidden style={[layout.row, styles.bars]}>
        {STEPS.map((each, index) => (
          <View key={each} style={[styles.bar, index < number && styles.reached]} />
        ))}
      </View>
    </>
  );

  return (
    <Screen
      background="card"
      header={header}
      footer={<StepFooter number={number} steps={steps} onProblem={show} />}
    >
      <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" onLayout={scroll.onViewportLayout}>
        <View
          ref={content}
          collapsable={false}
          style={layout.form}
          onLayout={() => {
            if (pending.current) scroll.reveal(pending.current);
            pending.current = undefined;
          }}
        >
          <FieldScrollContext value={scroll}>{children}</FieldScrollContext>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bars: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  bar: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.navy },
});
