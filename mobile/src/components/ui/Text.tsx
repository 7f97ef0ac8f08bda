import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typography, type Color } from '@/constants/tokens';
import { inks } from './paints';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
  bold?: boolean;
  centered?: boolean;
}

/** All text in the app. It shrinks in a row, so that long words wrap instead of pushing others out. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        inks[color],
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
