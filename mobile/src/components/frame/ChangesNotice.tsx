import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/tokens';
import { useOnline } from '@/hooks/device/useOnline';
import { useText } from '@/hooks/useText';
import { changes, dismissRefusal, retrySending, useSending } from '@/state/changes';

/** One failure is usually the signal dropping, and the next try follows in two seconds. */
const FAILURES_WORTH_TELLING = 2;

/** A refused change, until it is dismissed; or else that changes are not getting through. */
export function ChangesNotice(): ReactElement | null {
  const t = useText();
  const online = useOnline();
  const refused = changes.useValue((value) => value.refused);
  const isStuck = useSending(({ failures }) => failures >= FAILURES_WORTH_TELLING) && online;
  const unsent = changes.useValue(({ waiting }) =>
    isStuck ? waiting.filter(({ kind }) => kind !== 'seen').length : 0,
  );
  const [first, ...others] = refused;
  if (!first && unsent === 0) return null;

  const more = others.length > 0 ? ` ${t('applicants.moreRefused', { count: others.length })}` : '';
  return (
    <View style={styles.notice}>
      {first ? (
        <Notice
          tone="bad"
          message={t(`applicants.refused.${first.kind}`, { name: first.name, reason: first.reason }) + more}
          action={{ label: t('common.dismiss'), onPress: () => dismissRefusal(first) }}
        />
      ) : (
        <Notice
          tone="warn"
          message={t('applicants.unsent', { count: unsent })}
          action={{ label: t('common.retry'), onPress: retrySending }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
