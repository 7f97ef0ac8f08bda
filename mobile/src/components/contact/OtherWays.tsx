import { formatMobile } from '@hiring/domain/phone';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { useContact } from '@/hooks/contact/useContact';
import { useText } from '@/hooks/useText';
import { callingName } from '@/locales/whatsapp-message';
import type { Person } from '@/state/contact';
import { CallButton } from './ReachButtons';

interface Props {
  person: Person;
  phone: string;
  missing: 'noWhatsApp' | 'noDialler';
}

/** What is left when the phone lacks WhatsApp or a dialler. */
export function OtherWays({ person, phone, missing }: Props): ReactElement {
  const t = useText();
  const { call } = useContact();
  const [copied, setCopied] = useState(false);
  useAnnouncement(copied ? t('contact.copied') : null);
  return (
    <>
      <Text color="secondary" centered>
        {t(`contact.${missing}Hint`, { name: callingName(person.name) })}
      </Text>
      {missing === 'noWhatsApp' ? (
        <CallButton onPress={() => void call(person, phone)} />
      ) : (
        <Text selectable variant="display" color="navy" centered>
          {formatMobile(phone)}
        </Text>
      )}
      <Button
        variant="grey"
        label={t(copied ? 'contact.copied' : 'contact.copy')}
        onPress={() => void setStringAsync(phone).then(setCopied)}
      />
    </>
  );
}
