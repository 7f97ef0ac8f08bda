import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/tokens';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  /** Makes the chip a choice: a radio button, unless `role` says checkbox. */
  checked?: boolean;
}

export function Chip({ label, checked, style, ...props }: Props): ReactElement {
  return (
    <Tap
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      {...props}
      style={[chipStyles.chip, checked && chipStyles.checked, style]}
    >
      <Text variant="control" color={checked ? 'onNavy' : 'dark'} centered>
        {label}
      </Text>
    </Tap>
  );
}

export const chipStyles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xxl,
    backgroundColor: colors.grey,
  },
  checked: { backgroundColor: colors.navy },
});
