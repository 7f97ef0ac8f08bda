import { formatRupees, type PayUnit } from '@hiring/domain/pay';
import type { ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import { Text } from './Text';

/** Pay on a navy card. */
export function Money({ paise, unit }: { paise: number; unit: PayUnit }): ReactElement {
  const t = useText();
  return (
    <Text variant="display" color="money">
      {formatRupees(paise)}
      <Text variant="control" color="money">
        {t(`format.per.${unit}`)}
      </Text>
    </Text>
  );
}
