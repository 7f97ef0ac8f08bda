import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/tokens';
import { layout } from './layout';

interface Props {
  title: string;
  onClose: () => void;
  position: 'center' | 'flex-end';
  panelStyle: ViewStyle[];
  children: ReactNode;
}

const useNativeDriver = Platform.OS !== 'web';

/** What sheets and confirmations share: a scrim and a panel that holds the focus. Mounted means open. */
export function Overlay({ title, onClose, position, panelStyle, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() => new Animated.Value(position === 'center' ? space.xxl : 240));
  useEffect(() => {
    const opening = Animated.parallel([
      Animated.timing(opacity, { toValue: 1, duration: 220, useNativeDriver }),
      Animated.spring(translateY, { toValue: 0, speed: 24, bounciness: 0, useNativeDriver }),
    ]);
    opening.start();
    return () => opening.stop();
  }, [opacity, translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, { opacity }]}>
        <Pressable aria-hidden focusable={false} style={layout.fill} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.column, styles.area, { justifyContent: position, marginTop: top + space.xxl }]}
      >
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, { transform: [{ translateY }] }]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  area: { pointerEvents: 'box-none' },
  panel: { flexShrink: 1, backgroundColor: colors.card },
});
