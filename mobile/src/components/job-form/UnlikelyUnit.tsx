import { withPayUnit } from '@hiring/domain/job-form';
import { readPay } from '@hiring/domain/pay';
import { likelierUnit } from '@hiring/domain/pay-advice';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useValues } from '@/hooks/job-form/useField';
import { useOpenForm } from '@/hooks/job-form/useJobForm';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

/** Asks, and never blocks: the employer may mean it. */
export function UnlikelyUnit({ typed }: { typed: string }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const { change } = useOpenForm();
  const { payUnit } = useValues('payUnit');
  const paise = readPay(typed).value;
  const likelier = paise ? likelierUnit(paise, payUnit) : null;
  if (!paise || !likelier) return null;
  const meant = format.payInWords(paise, likelier);
  return (
    <Notice
      tone="warn"
      message={t('jobForm.unlikely', { typed: format.payInWords(paise, payUnit), meant })}
      action={{
        label: t('jobForm.useUnit', { meant }),
        onPress: () => change((form) => withPayUnit(form, likelier)),
      }}
    />
  );
}
