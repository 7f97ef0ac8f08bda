import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Takes the full height, for content that brings its own list. */
  tall?: boolean;
  children: ReactNode;
}

/** Mounted means open. */
export function Sheet({ title, onClose, tall, children }: Props): ReactElement {
  const t = useText();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      title={title}
      onClose={onClose}
      position="flex-end"
      panelStyle={[styles.sheet, { paddingBottom: bottom, flexGrow: tall ? 1 : 0 }]}
    >
      <View style={styles.handle} />
      <View style={styles.top}>
        <Text role="heading" variant="heading" centered style={styles.title}>
          {title}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          color="secondary"
          label={t('common.dismiss')}
          onPress={onClose}
        />
      </View>
      {tall ? (
        <View style={layout.fill}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingTop: space.xs },
  title: { flex: 1, marginLeft: size.target },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.xl },
});
