import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, size, space, typography } from '@/constants/tokens';
import { layout } from './layout';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  invalid?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A text box without a visible label. */
export function Input({
  label,
  invalid,
  prefix,
  suffix,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[layout.field, focused && layout.fieldFocused, invalid && layout.fieldInvalid, boxStyle]}>
      {prefix}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.placeholder}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus, so a browser's own ring is off.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
