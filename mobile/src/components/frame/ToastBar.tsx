import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, size, space } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { hideToast, useToast } from '@/state/toast';
import { layout } from '../ui/layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const SHOWN_MS = 7000;

/** The current toast, `lift` above the bottom of the screen that has the focus. */
export function ToastBar({ lift }: { lift: number }): ReactElement | null {
  const focused = useIsFocused();
  const toast = useToast((state) => (focused ? state.toast : null));
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[layout.row, styles.toast, { bottom: lift + space.sm }]}>
      <Text role="alert" color="onNavy" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tap
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" color="money">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    minHeight: size.tile,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.dark,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%', alignItems: 'flex-end', justifyContent: 'center' },
});
