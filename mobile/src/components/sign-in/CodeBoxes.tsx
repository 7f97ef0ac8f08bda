import { LIMITS } from '@hiring/domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space, typography } from '@/constants/tokens';
import { useText } from '@/hooks/useText';

interface Props {
  code: string;
  invalid: boolean;
  onChange: (typed: string) => void;
}

/** Six boxes drawn under one real field, so that paste and SMS autofill deliver the whole code. */
export function CodeBoxes({ code, invalid, onChange }: Props): ReactElement {
  const t = useText();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LIMITS.codeLength }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.current, invalid && layout.fieldInvalid]}
          >
            <Text variant="display" color="navy">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('account.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={onChange}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  box: {
    width: 42,
    flexShrink: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.page,
  },
  current: { borderWidth: 2, borderColor: colors.navy, backgroundColor: colors.card },
  // iOS ignores touches on a view under 1% opacity.
  input: { ...typography.input, position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
