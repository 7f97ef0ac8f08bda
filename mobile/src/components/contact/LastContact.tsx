import type { Outcome } from '@hiring/domain/contact';
import type { Applicant } from '@hiring/domain/schemas/application';
import type { ReactElement } from 'react';
import { Badge, type Tone } from '@/components/ui/Badge';
import { useAge } from '@/hooks/contact/useAge';
import { useText } from '@/hooks/useText';

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  interested: 'good',
  no_answer: 'warn',
  call_back: 'warn',
  not_interested: 'bad',
};

/** `No answer · 2 h`. After an attempt without an outcome, the outcome before it still shows. */
export function LastContact({
  applicant: { lastContact, lastOutcome },
}: {
  applicant: Applicant;
}): ReactElement | null {
  const t = useText();
  const age = useAge(lastContact?.at);
  if (!lastContact) return null;
  const { channel, outcome } = lastContact;
  const what = outcome ? t(`contact.outcome.${outcome}`) : t(`contact.attempt.${channel}`);
  return (
    <>
      {!outcome && lastOutcome && (
        <Badge tone={OUTCOME_TONES[lastOutcome]} label={t(`contact.outcome.${lastOutcome}`)} />
      )}
      <Badge tone={outcome ? OUTCOME_TONES[outcome] : 'grey'} label={`${what} · ${age}`} />
    </>
  );
}
