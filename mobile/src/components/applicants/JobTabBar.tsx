import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space } from '@/constants/tokens';
import { useText } from '@/hooks/useText';

const TABS = [
  { name: 'Applicants', icon: 'people-outline' },
  { name: 'Matches', icon: 'sparkles-outline' },
] as const;

/** Unlike the library's own bar, it grows with the phone's text size. */
export function JobTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useText();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const chosen = state.routes[state.index]?.name === name;
        const label = t(`applicants.tab.${name}`);
        return (
          <Tap
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={chosen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor: chosen ? colors.tintStrong : colors.tabBar }]}>
              <Icon name={icon} size={24} color={chosen ? 'navy' : 'secondary'} />
            </View>
            <Text variant="small" bold={chosen} color={chosen ? 'navy' : 'secondary'} centered>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: { paddingHorizontal: space.lg, paddingVertical: 2, borderRadius: radius.lg },
});
