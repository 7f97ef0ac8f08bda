import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Something that opens the platform's own date or time picker. */
export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; null while nothing is chosen. */
  value: string | null;
  /** The first day on offer. */
  min?: string;
  /** The value as a screen reader should say it. */
  spoken?: string;
  onPick: (value: string) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
