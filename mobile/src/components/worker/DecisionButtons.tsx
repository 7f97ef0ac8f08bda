import type { Decision } from '@hiring/domain/status';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import { canDecide, type Reviewed, type Verdict } from '@/hooks/applicants/review';
import { useText } from '@/hooks/useText';
import { ApplicationBadge } from './ApplicationBadge';

/** A decision brings up the next person, on whom the second half of a double tap must not land. */
const DOUBLE_TAP_MS = 600;

interface Props {
  person: Reviewed;
  verdicts: Verdict[];
  onDecide: (to: Verdict) => void;
  onTakeBack: (to: Decision) => void;
}

/** The decisions that are still open, or the one that was made with a way to take it back. */
export function DecisionButtons({ person, verdicts, onDecide, onTakeBack }: Props): ReactElement {
  const t = useText();
  const { status, previousStatus } = person.application;
  const isFinal = status === 'hired' || status === 'rejected';
  const [justDecided, setJustDecided] = useState(false);
  useEffect(() => {
    if (!justDecided) return;
    const timer = setTimeout(() => setJustDecided(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [justDecided]);

  function decide(to: Verdict): void {
    setJustDecided(true);
    onDecide(to);
  }

  return (
    <View style={[layout.wrap, justDecided && styles.deaf]}>
      {isFinal && <ApplicationBadge status={status} />}
      {isFinal && previousStatus && (
        <Button
          compact
          variant="grey"
          label={t(`applicants.takeBack.${status}`)}
          onPress={() => onTakeBack(previousStatus)}
          style={layout.grow}
        />
      )}
      {!isFinal &&
        verdicts.map((to) =>
          to === status ? (
            <Button
              key={to}
              compact
              role="checkbox"
              aria-checked
              label={t(`applicants.status.${to}`)}
              onPress={() => onTakeBack('applied')}
              style={styles.verdict}
            />
          ) : (
            <Button
              key={to}
              compact
              variant={to === 'rejected' ? 'grey' : 'outline'}
              label={t(`applicants.decide.${to}`)}
              disabled={!canDecide(person, to)}
              onPress={() => decide(to)}
              style={styles.verdict}
            />
          ),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  deaf: { pointerEvents: 'none' },
  verdict: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.xs },
});
