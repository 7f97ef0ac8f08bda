import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import type { Trail } from '@/hooks/applicants/useTrail';
import { useText } from '@/hooks/useText';

export function Pager({ trail, onOpen }: { trail: Trail; onOpen: (workerId: string) => void }): ReactElement {
  const t = useText();
  const { previous, next, position, total } = trail;
  return (
    <View style={[layout.wrap, layout.spread, styles.pager]}>
      <Button
        compact
        variant="link"
        label={t('applicants.previous')}
        icon={<Icon name="chevron-back" color={previous ? 'navy' : 'fieldBorder'} />}
        disabled={!previous}
        onPress={() => previous && onOpen(previous)}
        style={styles.step}
      />
      <Text variant="control" color="secondary">
        {t('applicants.position', { position, total })}
      </Text>
      <Button
        compact
        variant="link"
        label={t('common.next')}
        icon={<Icon name="chevron-forward" color={next ? 'navy' : 'fieldBorder'} />}
        disabled={!next}
        onPress={() => next && onOpen(next)}
        style={[styles.step, styles.forward]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { marginTop: -space.sm, marginBottom: -space.xs, gap: 0 },
  step: { minWidth: '28%', gap: space.xs, paddingHorizontal: 0, justifyContent: 'flex-start' },
  forward: { flexDirection: 'row-reverse' },
});
