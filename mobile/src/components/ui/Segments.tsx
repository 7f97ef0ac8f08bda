import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/constants/tokens';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The segments switch between views, instead of setting a value. */
  tabs?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  tabs,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="control" color={chosen ? 'onNavy' : 'text'} centered>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.grey,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.navy },
});
