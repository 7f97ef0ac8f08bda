import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown above the buttons, such as why the last try failed. */
  children?: ReactNode;
}

/** Mounted means open. */
export function Confirm({
  icon,
  title,
  message,
  confirmLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const t = useText();
  return (
    <Overlay title={title} onClose={onCancel} position="center" panelStyle={[styles.panel]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[layout.iconTile, styles.circle, danger && styles.dangerCircle]}>
          <Icon name={icon} size={28} color={danger ? 'bad' : 'navy'} />
        </View>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text color="secondary" centered>
          {message}
        </Text>
        {children}
        <View style={layout.wrap}>
          <Button variant="grey" label={t('common.cancel')} onPress={onCancel} style={layout.grow} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
            style={layout.grow}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: 340,
    maxWidth: '92%',
    marginBottom: space.xxl,
    borderRadius: radius.xxl,
  },
  content: { gap: space.md, padding: space.xxl },
  circle: { alignSelf: 'center', width: 60, height: 60, borderRadius: radius.round },
  dangerCircle: { backgroundColor: colors.badTint },
});
