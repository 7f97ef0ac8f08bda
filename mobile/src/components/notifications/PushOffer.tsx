import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { usePushPermission } from '@/hooks/push/usePushPermission';
import { useText } from '@/hooks/useText';
import { usePushOffer, withdrawPushOffer } from '@/state/push-offer';

/** Says what notifications are for, on a job that was just published, before the phone's own prompt. */
export function PushOffer({ jobId }: { jobId: string }): ReactElement | null {
  const t = useText();
  const offered = usePushOffer((offer) => offer.jobId === jobId);
  const { permission, turnOn } = usePushPermission();
  const withdraw = useCallback(() => withdrawPushOffer(jobId), [jobId]);
  useEffect(() => withdraw, [withdraw]);
  if (!offered || permission !== 'askable') return null;
  return (
    <View style={[layout.stack, styles.offer]}>
      <Text color="navy">{t('notifications.offer')}</Text>
      <View style={layout.wrap}>
        <Button
          compact
          label={t('notifications.turnOn')}
          onPress={() => {
            withdraw();
            turnOn();
          }}
        />
        <Button compact variant="link" label={t('notifications.notNow')} onPress={withdraw} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { margin: space.sm, padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
});
