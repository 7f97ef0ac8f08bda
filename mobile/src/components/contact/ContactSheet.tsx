import type { Outcome } from '@hiring/domain/contact';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/account/useAccount';
import { useContact } from '@/hooks/contact/useContact';
import { useText } from '@/hooks/useText';
import { callingName } from '@/locales/whatsapp-message';
import {
  closeContactSheet,
  showContactStep,
  unansweredCall,
  useContactSheet,
  type Call,
} from '@/state/contact';
import { CallNext } from './CallNext';
import { FollowUp } from './FollowUp';
import { MessageChoice } from './MessageChoice';
import { OtherWays } from './OtherWays';
import { OutcomeChoices } from './OutcomeChoices';

const closeStep = (): void => showContactStep(null);
const skip = (): void => unansweredCall.update(() => null);

function askAgain(call: Call): void {
  unansweredCall.update(() => call);
  closeContactSheet();
}

/** Every step of contacting someone. They share one sheet, since iOS shows one modal at a time. */
export function ContactSheet(): ReactElement | null {
  const t = useText();
  const { recordOutcome } = useContact();
  const { step, answered } = useContactSheet();
  const asked = unansweredCall.useValue((call) => call);
  // A message says who is writing, so the account must be on the phone before the signal goes.
  useAccount();
  useEffect(() => closeContactSheet, []);

  if (step) {
    const name = callingName(step.name);
    const person = { jobId: step.jobId, workerId: step.workerId, name: step.name };
    if (step.kind === 'correct') {
      const correct = (outcome: Outcome): void => {
        recordOutcome(person, step.contact, outcome);
        closeStep();
      };
      return (
        <Sheet title={t(`contact.question.${step.contact.channel}`, { name })} onClose={closeStep}>
          <OutcomeChoices onChoose={correct} />
        </Sheet>
      );
    }
    return step.kind === 'message' ? (
      <Sheet title={t('contact.whatsAppName', { name })} onClose={closeStep}>
        <MessageChoice person={person} phone={step.phone} />
      </Sheet>
    ) : (
      <Sheet title={t(`contact.${step.kind}`)} onClose={closeStep}>
        <OtherWays person={person} phone={step.phone} missing={step.kind} />
      </Sheet>
    );
  }

  if (asked) {
    const answer = (outcome: Outcome): void => {
      recordOutcome(asked, asked.contact, outcome);
      skip();
      const hasSequel = asked.view !== null || outcome !== 'call_back';
      if (hasSequel) useContactSheet.setState({ answered: { call: asked, outcome } });
    };
    return (
      <Sheet title={t('contact.question.call', { name: callingName(asked.name) })} onClose={skip}>
        <OutcomeChoices onChoose={answer} />
        <Button compact variant="grey" label={t('contact.skip')} onPress={skip} />
      </Sheet>
    );
  }

  if (!answered) return null;
  const { call, outcome } = answered;
  return (
    <Sheet
      title={`${callingName(call.name)}: ${t(`contact.outcome.${outcome}`)}`}
      onClose={closeContactSheet}
    >
      <FollowUp call={call} outcome={outcome} />
      <CallNext after={call} />
      <View style={layout.wrap}>
        <Button
          compact
          variant="grey"
          label={t('contact.changeAnswer')}
          onPress={() => askAgain(call)}
          style={layout.grow}
        />
        <Button
          compact
          variant="grey"
          label={t('common.done')}
          onPress={closeContactSheet}
          style={layout.grow}
        />
      </View>
    </Sheet>
  );
}
