import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Replaces going back one screen; null hides the button. */
  onBack?: (() => void) | null;
  /** One icon button at the far end. */
  action?: ReactNode;
}

export function Header({ title, subtitle, onBack, action }: Props): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack !== null && (
          <IconButton
            variant="plain"
            icon="chevron-back"
            color="text"
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" centered numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="secondary" centered numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, padding: space.sm },
  side: { width: size.target },
  titles: { flex: 1 },
});
