import type { City } from '@hiring/domain/cities';
import { citiesSpeltLike, searchCities } from '@hiring/domain/city-search';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, size, space } from '@/constants/tokens';
import { useLanguage, useText } from '@/hooks/useText';

export const CITY_LIST_ID = 'city-list';

interface Props {
  chosenId: string;
  onChoose: (cityId: string) => void;
  onClose: () => void;
}

export function CityName({ city }: { city: City }): ReactElement {
  const [name, state] = useLanguage() === 'hi' ? [city.hindiName, city.hindiState] : [city.name, city.state];
  return (
    <Text variant="input">
      {name}{' '}
      <Text variant="small" color="secondary">
        {state !== name && state}
      </Text>
    </Text>
  );
}

export function CitySheet({ chosenId, onChoose, onClose }: Props): ReactElement {
  const t = useText();
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchCities(query), [query]);
  const listed = found.length > 0 ? found : citiesSpeltLike(query);
  const startsGroup = (city: City, index: number): boolean =>
    query.trim() === '' && (index === 0 || found[index - 1]?.regionGroup !== city.regionGroup);

  return (
    <Sheet tall title={t('common.chooseCity')} onClose={onClose}>
      <Input
        label={t('common.searchCity')}
        placeholder={t('common.searchCity')}
        prefix={<Icon name="search-outline" color="secondary" />}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        boxStyle={styles.search}
      />
      <FlatList
        id={CITY_LIST_ID}
        data={listed}
        keyExtractor={(city) => city.id}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          found.length > 0 ? null : (
            <Text color="secondary" style={styles.group}>
              {t(listed.length > 0 ? 'common.similarCities' : 'common.noCity')}
            </Text>
          )
        }
        renderItem={({ item: city, index }) => (
          <>
            {startsGroup(city, index) && (
              <Text role="heading" variant="badge" color="secondary" style={styles.group}>
                {t(city.regionGroup ? 'common.ncr' : 'common.otherCities')}
              </Text>
            )}
            <Tap
              role="radio"
              aria-checked={city.id === chosenId}
              onPress={() => onChoose(city.id)}
              style={[layout.row, layout.spread, styles.city]}
            >
              <CityName city={city} />
              {city.id === chosenId && <Icon name="checkmark" />}
            </Tap>
          </>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.xl },
  list: { paddingHorizontal: space.xl, paddingBottom: space.xl },
  group: { paddingTop: space.lg, paddingBottom: space.xs },
  city: { minHeight: size.tile, borderBottomWidth: 1, borderColor: colors.hairline },
});
