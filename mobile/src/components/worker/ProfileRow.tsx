import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  end?: ReactNode;
}

export function ProfileRow({ icon, label, end, ...props }: Props): ReactElement {
  return (
    <Tap aria-label={label} {...props} style={layout.row}>
      <Icon name={icon} size={20} color="secondary" />
      <View style={[layout.fill, layout.wrap, layout.spread]}>
        <Text>{label}</Text>
        {end}
      </View>
    </Tap>
  );
}
