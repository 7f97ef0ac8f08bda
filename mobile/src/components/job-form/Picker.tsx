import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { colors } from '@/constants/tokens';
import { useLanguage, useText } from '@/hooks/useText';
import { fromPickerDate, toPickerDate } from './picker-dates';
import type { PickerProps } from './picker-props';

export function Picker({
  mode,
  label,
  value,
  min,
  spoken,
  onPick,
  style,
  children,
}: PickerProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  /** What the iOS sheet shows until Done; Android has a dialog of its own. */
  const [shown, setShown] = useState<Date | null>(null);
  const minimumDate = min ? toPickerDate('date', min) : undefined;
  const pick = (date: Date): void => onPick(fromPickerDate(mode, date));

  function open(): void {
    Keyboard.dismiss();
    const start = toPickerDate(mode, value && (!min || value >= min) ? value : (min ?? ''));
    if (Platform.OS !== 'android') return setShown(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      minimumDate,
      is24Hour: false,
      onValueChange: (_, date) => pick(date),
    });
  }

  return (
    <>
      <Tap aria-label={label} aria-valuetext={spoken} onPress={open} style={style}>
        {children}
      </Tap>
      {shown && (
        <Sheet title={label} onClose={() => setShown(null)}>
          <DateTimePicker
            testID="picker"
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={`${language}-IN`}
            themeVariant="light"
            accentColor={colors.navy}
            value={shown}
            minimumDate={minimumDate}
            onValueChange={(_, date) => setShown(date)}
            style={styles.picker}
          />
          <Button
            label={t('common.done')}
            onPress={() => {
              pick(shown);
              setShown(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
