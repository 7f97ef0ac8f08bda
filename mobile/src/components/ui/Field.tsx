import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { useText } from '@/hooks/useText';
import { layout } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  optional?: boolean;
  /** A note at the far end of the label's line, such as a counter. */
  aside?: string;
  error?: string;
}

/** A label above a control, and its error under it. */
export function Field({
  label,
  optional,
  aside,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const t = useText();
  return (
    <View style={layout.stack}>
      <View style={[layout.wrap, layout.spread]}>
        <Text variant="label">
          {label}
          {optional && <Text variant="small" color="secondary">{` ${t('common.optional')}`}</Text>}
        </Text>
        {aside !== undefined && (
          <Text variant="small" color="secondary">
            {aside}
          </Text>
        )}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="control" color="bad">
      {message}
    </Text>
  ) : null;
}
