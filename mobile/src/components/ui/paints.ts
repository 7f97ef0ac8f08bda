import { StyleSheet } from 'react-native';
import { colors, type Color } from '@/constants/tokens';

function inEveryColor<Style extends object>(styleOf: (color: string) => Style): Record<Color, Style> {
  const styles = Object.entries(colors).map(([name, color]) => [name, styleOf(color)]);
  return StyleSheet.create(Object.fromEntries(styles));
}

// Made once: a style that is written in a render is worked out again in every render.
export const inks = inEveryColor((color) => ({ color }));
export const fills = inEveryColor((backgroundColor) => ({ backgroundColor }));
