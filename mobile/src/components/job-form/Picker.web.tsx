import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size } from '@/constants/tokens';
import type { PickerProps } from './picker-props';

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own input lies unseen over the app's drawing of it. */
export function Picker({ mode, label, value, min, onPick, style, children }: PickerProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.target, style, focused && styles.focused]}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={mode === 'date' ? '2099-12-31' : undefined}
        onChange={({ target }) => target.value && onPick(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={COVER}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.navy },
});
