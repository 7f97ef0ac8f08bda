import { STEPS } from '@hiring/domain/job-form';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/device/useOnline';
import { useOpenForm, type FieldName } from '@/hooks/job-form/useJobForm';
import type { Steps } from '@/hooks/job-form/useSteps';
import { useSubmitJob } from '@/hooks/job-form/useSubmitJob';
import { useText } from '@/hooks/useText';

interface Props {
  number: number;
  steps: Steps;
  onProblem: (field: FieldName) => void;
}

export function StepFooter({ number, steps, onProblem }: Props): ReactElement {
  const t = useText();
  const online = useOnline();
  const { edited } = useOpenForm();
  const { submit, isPending, failure } = useSubmitJob(onProblem);
  if (steps.isChange) return <Button label={t('common.done')} onPress={steps.next} />;

  const isLast = number === STEPS.length;
  const back = number > 1 && (
    <Button
      variant="outline"
      label={t('common.back')}
      aria-label={t('jobForm.backTo', { number: number - 1 })}
      onPress={steps.back}
      style={styles.lesser}
    />
  );
  if (!isLast && !edited) {
    return (
      <View style={layout.wrap}>
        {back}
        <Button label={t('common.next')} onPress={steps.next} style={styles.main} />
      </View>
    );
  }

  const isRefused = failure?.status === 409 && !edited;
  return (
    <>
      {!online && (
        <Notice tone="warn" message={t(edited ? 'jobForm.offlineSave' : 'jobForm.offlinePublish')} />
      )}
      {online && isRefused && (
        <Notice tone="bad" message={t('jobForm.staysDraft', { reason: failure.message })} />
      )}
      {online && !isRefused && <FailureNotice failure={failure} onRetry={submit} />}
      <View style={layout.wrap}>
        {/* A published job is already complete, so it can be saved from any step. */}
        {isLast ? (
          back
        ) : (
          <Button variant="outline" label={t('common.next')} onPress={steps.next} style={styles.lesser} />
        )}
        <Button
          label={t(edited ? 'common.save' : 'jobForm.publish')}
          disabled={!online}
          busy={isPending}
          onPress={submit}
          style={styles.main}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ lesser: { flexGrow: 1 }, main: { flexGrow: 4 } });
