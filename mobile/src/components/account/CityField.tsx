import { findCity } from '@hiring/domain/cities';
import { useState, type ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { CITY_LIST_ID, CityName, CitySheet } from './CitySheet';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  value: string;
  onChange: (cityId: string) => void;
  error?: string;
}

export function CityField({ value, onChange, error }: Props): ReactElement {
  const t = useText();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const city = findCity(value);
  return (
    <Field label={t('common.city')} error={error}>
      <Tap
        role="combobox"
        aria-label={t('common.city')}
        aria-expanded={open}
        aria-controls={open ? CITY_LIST_ID : undefined}
        accessibilityHint={city && format.city(city.id)}
        onPress={() => setOpen(true)}
        style={[layout.field, layout.spread, Boolean(error) && layout.fieldInvalid]}
      >
        {city ? (
          <CityName city={city} />
        ) : (
          <Text variant="input" color="placeholder">
            {t('common.chooseCity')}
          </Text>
        )}
        <Icon name="chevron-down" color="text" />
      </Tap>
      {open && (
        <CitySheet
          chosenId={value}
          onClose={() => setOpen(false)}
          onChoose={(cityId) => {
            onChange(cityId);
            setOpen(false);
          }}
        />
      )}
    </Field>
  );
}
