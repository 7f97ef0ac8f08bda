import type { About } from '@hiring/domain/schemas/about';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { send } from '@/services/http';
import { useDemoText } from './text';

interface Props {
  about: 'code' | 'samples';
  style?: TextStyle;
}

/** Shown once the server has said that it is the demo. The tests' stand-in, which serves this build too, is not. */
export function DemoNote({ about, style }: Props): ReactElement | null {
  const text = useDemoText();
  const [server, setServer] = useState<About | null>(null);
  useEffect(() => void send<About>('GET', '/about').then(setServer, () => undefined), []);
  if (server?.mode !== 'demo') return null;
  return (
    <Text variant="small" color="navy" centered style={[styles.note, style]}>
      {text[about]}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: {
    flexShrink: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.tint,
  },
});
