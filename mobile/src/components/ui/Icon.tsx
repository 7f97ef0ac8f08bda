import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, type Color } from '@/constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: whatever holds an icon names itself. */
export function Icon({ name, size = 22, color = 'navy' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
