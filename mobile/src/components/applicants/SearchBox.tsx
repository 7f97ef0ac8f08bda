import { LIMITS } from '@hiring/domain/limits';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { colors, size, space, typography } from '@/constants/tokens';
import { useText } from '@/hooks/useText';

interface Props {
  value: string;
  onChange: (text: string) => void;
}

export const SearchBox = memo(function SearchBox({ value, onChange }: Props): ReactElement {
  const t = useText();
  return (
    <Input
      label={t('applicants.search')}
      placeholder={t('applicants.searchHint')}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.search}
      autoCorrect={false}
      enterKeyHint="search"
      prefix={<Icon name="search-outline" size={20} color="placeholder" />}
      suffix={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            color="secondary"
            label={t('applicants.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      boxStyle={styles.box}
      style={styles.text}
    />
  );
});

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: size.tile,
    paddingHorizontal: 0,
    paddingLeft: space.md,
    backgroundColor: colors.card,
  },
  text: { fontSize: typography.body.fontSize },
});
