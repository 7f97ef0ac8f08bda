import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageSwitch } from '@/components/account/LanguageSwitch';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useAccount } from '@/hooks/account/useAccount';
import { useCandidate } from '@/hooks/applicants/useCandidate';
import { useContact } from '@/hooks/contact/useContact';
import { useJob } from '@/hooks/jobs/useJobs';
import { useText } from '@/hooks/useText';
import { MESSAGE_KINDS, usualMessageKind, whatsAppMessage } from '@/locales/whatsapp-message';
import type { Person } from '@/state/contact';
import { chooseMessageLanguage, messageLanguage, usePreferences } from '@/state/preferences';
import { WhatsAppButton } from './ReachButtons';

export function MessageChoice({ person, phone }: { person: Person; phone: string }): ReactElement | null {
  const t = useText();
  const job = useJob(person.jobId).data;
  const employer = useAccount().data;
  const language = usePreferences(messageLanguage);
  const { candidate } = useCandidate(person.jobId, person.workerId, false);
  const [kind, setKind] = useState(usualMessageKind(candidate));
  const { whatsApp } = useContact();
  if (!job) return null;
  return (
    <>
      <LanguageSwitch value={language} onChange={chooseMessageLanguage} />
      <View role="radiogroup" aria-label={t('contact.messageKind')} style={layout.wrap}>
        {MESSAGE_KINDS.map((one) => (
          <Chip
            key={one}
            label={t(`contact.kind.${one}`)}
            checked={one === kind}
            onPress={() => setKind(one)}
            style={styles.kind}
          />
        ))}
      </View>
      <View style={styles.preview}>
        <Text color="navy">
          {whatsAppMessage({ job, employer, workerName: person.name }, kind, language)}
        </Text>
      </View>
      <WhatsAppButton
        label={t('contact.openWhatsApp')}
        onPress={() => void whatsApp(job, person, phone, kind)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  kind: { flexGrow: 1, paddingHorizontal: space.md },
  preview: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
});
