import type { Contact } from '@hiring/domain/schemas/contact';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ProfileRow } from '@/components/worker/ProfileRow';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { showContactStep, type Person } from '@/state/contact';
import { OUTCOME_TONES } from './LastContact';

const AT_FIRST = 3;

/** Each attempt, newest first. A tap gives or corrects its outcome. */
export function ContactHistory({ person, contacts }: { person: Person; contacts: Contact[] }): ReactElement {
  const t = useText();
  const format = useFormat();
  const [all, setAll] = useState(false);
  const shown = all ? contacts : contacts.slice(0, AT_FIRST);
  return (
    <>
      {shown.map((contact) => {
        const { id, channel, at, outcome } = contact;
        const attempt = t(`contact.history.${channel}`, { moment: format.moment(at) });
        const result = outcome ? t(`contact.outcome.${outcome}`) : t('contact.addOutcome');
        return (
          <ProfileRow
            key={id}
            icon={channel === 'call' ? 'call-outline' : 'logo-whatsapp'}
            label={attempt}
            aria-label={`${attempt}, ${result}`}
            end={<Badge tone={outcome ? OUTCOME_TONES[outcome] : 'plain'} label={result} />}
            onPress={() => showContactStep({ ...person, kind: 'correct', contact })}
          />
        );
      })}
      {shown.length < contacts.length && (
        <ProfileRow
          icon="chevron-down"
          label={t('contact.showAll', { total: contacts.length })}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
