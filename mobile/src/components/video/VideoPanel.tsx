import { VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { useText } from '@/hooks/useText';
import { usePlayback } from '@/hooks/video/usePlayback';

const clockOf = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function Playback({ url, onRetry }: { url: string; onRetry: () => void }): ReactElement {
  const t = useText();
  const { player, status } = usePlayback(url);
  useAnnouncement(status === 'error' ? t('video.unavailable') : null);
  if (status === 'error')
    return (
      <View style={[styles.panel, styles.message, layout.stack]}>
        <Text role="alert" variant="label" color="onNavy" centered>
          {t('video.unavailable')}
        </Text>
        <Button compact variant="grey" label={t('common.retry')} onPress={onRetry} />
      </View>
    );
  return (
    <View role="group" aria-label={t('video.title')} style={styles.panel}>
      <VideoView playsInline player={player} contentFit="contain" style={styles.video} />
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.onNavy} style={styles.spinner} />
      )}
    </View>
  );
}

/** No player exists, and so nothing is downloaded, until the first tap. Each Retry makes a new one. */
export function VideoPanel({ url, seconds }: { url: string; seconds: number | null }): ReactElement {
  const t = useText();
  const [attempt, setAttempt] = useState(0);
  const play = (): void => setAttempt(attempt + 1);
  if (attempt > 0) return <Playback key={attempt} url={url} onRetry={play} />;
  const title = seconds ? `${t('video.title')} · ${clockOf(seconds)}` : t('video.title');
  return (
    <Tap
      aria-label={t('video.play', { title })}
      onPress={play}
      style={[styles.panel, styles.message, layout.row]}
    >
      <Icon name="play-circle-outline" size={44} color="onNavy" />
      <Text color="onNavy">{title}</Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 150, overflow: 'hidden', borderRadius: radius.xl, backgroundColor: colors.dark },
  message: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  video: { width: '100%', height: 260 },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
