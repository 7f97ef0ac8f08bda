import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { useOnline } from '@/hooks/device/useOnline';
import { useText } from '@/hooks/useText';
import { EmptyState } from './EmptyState';
import { layout } from './layout';

type Query = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };

/** Stands in for a query that has no data yet: offline, failed with Retry, or loading. Never "empty". */
export function Waiting({ query }: { query: Query }): ReactElement {
  const t = useText();
  const online = useOnline();
  const failure = online && !query.isFetching ? query.error : null;
  useAnnouncement(failure?.message);

  if (!online)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.notSavedTitle')}
        hint={t('common.notSavedHint')}
      />
    );
  if (failure) {
    const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
    return (
      <View role="alert">
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.loadFailed')}
          hint={failure.message}
          action={failure.isPassing ? retry : undefined}
        />
      </View>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {[0, 1, 2].map((row) => (
        <View key={row} style={[layout.card, layout.row]}>
          <View style={layout.iconTile} />
          <View style={[layout.fill, layout.stack]}>
            <View style={[styles.line, styles.long]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
  line: { width: '45%', height: 14, borderRadius: radius.sm, backgroundColor: colors.grey },
  long: { width: '75%' },
});
