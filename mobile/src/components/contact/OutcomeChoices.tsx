import { OUTCOMES, type Outcome } from '@hiring/domain/contact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';

const ICONS: Record<Outcome, IconName> = {
  interested: 'thumbs-up-outline',
  no_answer: 'call-outline',
  call_back: 'time-outline',
  not_interested: 'thumbs-down-outline',
};

export function OutcomeChoices({ onChoose }: { onChoose: (outcome: Outcome) => void }): ReactElement[] {
  const t = useText();
  return OUTCOMES.map((outcome) => (
    <Tap
      key={outcome}
      aria-label={t(`contact.outcome.${outcome}`)}
      onPress={() => onChoose(outcome)}
      style={[layout.field, styles.choice]}
    >
      <Icon name={ICONS[outcome]} />
      <Text variant="title">{t(`contact.outcome.${outcome}`)}</Text>
    </Tap>
  ));
}

const styles = StyleSheet.create({
  choice: { gap: space.md, borderColor: colors.hairline },
});
