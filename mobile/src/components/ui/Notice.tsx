import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { useText } from '@/hooks/useText';
import { Button } from './Button';
import { layout } from './layout';
import { fills } from './paints';
import { Text } from './Text';

const TONES = {
  info: ['tint', 'navy'],
  good: ['goodTint', 'good'],
  warn: ['warnTint', 'warn'],
  bad: ['badTint', 'bad'],
} as const;

interface Props {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

/** A message in the flow of a screen. A bad one is announced. */
export function Notice({ message, tone = 'info', action }: Props): ReactElement {
  const [fill, ink] = TONES[tone];
  useAnnouncement(tone === 'bad' ? message : null);
  return (
    <View style={[layout.wrap, styles.notice, fills[fill]]}>
      <Text role={tone === 'bad' ? 'alert' : undefined} variant="small" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && <Button compact variant="outline" {...action} />}
    </View>
  );
}

/** A failed call, with Retry when trying again can help. */
export function FailureNotice({
  failure,
  onRetry,
}: {
  failure: { message: string; isPassing: boolean } | null;
  onRetry: () => void;
}): ReactElement | null {
  const t = useText();
  if (!failure) return null;
  const action = failure.isPassing ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Notice tone="bad" message={failure.message} action={action} />;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.md },
  message: { flexGrow: 1, flexBasis: 150 },
});
