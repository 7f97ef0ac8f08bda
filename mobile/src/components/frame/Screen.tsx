import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, type Color } from '@/constants/tokens';
import { layout } from '../ui/layout';
import { fills } from '../ui/paints';
import { ChangesNotice } from './ChangesNotice';
import { OfflineBanner } from './OfflineBanner';
import { ToastBar } from './ToastBar';

interface Props {
  header: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  background?: Color;
  headerBackground?: Color;
  /** The height of a tab bar or floating button that toasts must not cover. */
  toastLift?: number;
  /** The content reaches the bottom edge and keeps clear of the home bar by itself, as a tab bar does. */
  toEdge?: boolean;
  children: ReactNode;
}

/** The frame of every signed-in screen: safe areas, keyboard, the Offline banner, unsaved changes and toasts. */
export function Screen({
  header,
  footer,
  background = 'page',
  headerBackground = 'card',
  toastLift = 0,
  toEdge,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, fills[background]]}>
      <View style={{ paddingTop: top, backgroundColor: colors[headerBackground] }}>{header}</View>
      <OfflineBanner />
      <ChangesNotice />
      <View style={[layout.fill, !footer && !toEdge && { marginBottom: bottom }]}>
        {children}
        <ToastBar lift={toastLift + (toEdge ? bottom : 0)} />
      </View>
      {footer && <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
