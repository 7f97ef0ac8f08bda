import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import type { Color } from '@/constants/tokens';
import { inks } from './paints';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: whatever holds an icon names itself. */
export const Icon = memo(function Icon({ name, size = 22, color = 'navy' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} style={inks[color]} />;
});
