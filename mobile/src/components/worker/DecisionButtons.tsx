import type { Application } from '@hiring/domain/schemas/application';
import type { Decision } from '@hiring/domain/status';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import { canDecide, type Verdict } from '@/hooks/applicants/review';
import { useText } from '@/hooks/useText';
import { ApplicationBadge } from './ApplicationBadge';

interface Props {
  application: Application;
  verdicts: Verdict[];
  onDecide: (to: Verdict) => void;
  onTakeBack: (to: Decision) => void;
}

/** The decisions that are still open, or the one that was made with a way to take it back. */
export function DecisionButtons({ application, verdicts, onDecide, onTakeBack }: Props): ReactElement {
  const t = useText();
  const { status, previousStatus } = application;
  const isFinal = status === 'hired' || status === 'rejected';
  return (
    <View style={layout.wrap}>
      {isFinal && <ApplicationBadge status={status} />}
      {isFinal && previousStatus && (
        <Button
          compact
          variant="grey"
          label={t(`applicants.moveBack.${previousStatus === 'shortlisted' ? 'shortlisted' : 'applied'}`)}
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
              disabled={!canDecide(application, to)}
              onPress={() => onDecide(to)}
              style={styles.verdict}
            />
          ),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.xs },
});
