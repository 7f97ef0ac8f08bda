import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';

interface Props extends Omit<TapProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  /** Takes the place of the arrow. */
  end?: ReactNode;
}

export function SettingsRow({ icon, label, detail, danger, end, ...props }: Props): ReactElement {
  return (
    <Tap aria-label={label} accessibilityHint={detail} {...props} style={[layout.row, styles.row]}>
      <View style={[layout.iconTile, danger && styles.dangerTile]}>
        <Icon name={icon} color={danger ? 'bad' : 'navy'} />
      </View>
      <View style={layout.fill}>
        <Text variant="label" color={danger ? 'bad' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {end ?? <Icon name="chevron-forward" size={18} color="secondary" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, padding: space.md },
  dangerTile: { backgroundColor: colors.badTint },
});
