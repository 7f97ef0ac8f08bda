import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={[layout.iconTile, styles.circle]}>
        <Icon name={icon} size={34} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text color="secondary" centered>
        {hint}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xxxl },
  circle: { width: 72, height: 72, marginBottom: space.sm, borderRadius: radius.round },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
});
