import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useText } from '@/hooks/useText';

interface Props {
  label?: string;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CallButton({ label, ...props }: Props): ReactElement {
  const t = useText();
  return (
    <Button
      label={label ?? t('contact.call')}
      icon={<Icon name="call-outline" size={20} color={props.disabled ? 'secondary' : 'onNavy'} />}
      {...props}
    />
  );
}

export function WhatsAppButton({ label, ...props }: Props): ReactElement {
  const t = useText();
  return (
    <Button
      variant="good"
      label={label ?? t('contact.whatsApp')}
      icon={<Icon name="logo-whatsapp" size={20} color={props.disabled ? 'secondary' : 'onNavy'} />}
      {...props}
    />
  );
}
