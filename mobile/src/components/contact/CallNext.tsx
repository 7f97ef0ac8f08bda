import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useContact } from '@/hooks/contact/useContact';
import { useNextCall } from '@/hooks/contact/useNextCall';
import { useText } from '@/hooks/useText';
import type { Call } from '@/state/contact';
import { CallButton } from './ReachButtons';

/** Progress through the list that `after` was made from, and the button that dials the next person. */
export function CallNext({ after }: { after: Call }): ReactElement | null {
  const t = useText();
  const { call } = useContact();
  const progress = useNextCall(after);
  if (!progress) return null;
  const { next, done, total } = progress;
  const phone = next?.worker.phone;
  const end = t(done < total ? 'contact.restNotLoaded' : 'contact.nobodyLeft');

  return (
    <View style={layout.stack}>
      <View style={[layout.wrap, layout.spread]}>
        <Text variant="control">{next ? t('contact.upNext', { name: next.worker.name }) : end}</Text>
        <Text variant="control" color="secondary">
          {t('contact.progress', { done, total })}
        </Text>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.done, { width: `${(100 * done) / total}%` }]} />
      </View>
      {next && phone && (
        <CallButton
          label={t('contact.callNext')}
          onPress={() =>
            void call(
              { jobId: next.jobId, workerId: next.workerId, name: next.worker.name },
              phone,
              after.view,
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.xs,
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.tintStrong,
  },
  done: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.navy },
});
