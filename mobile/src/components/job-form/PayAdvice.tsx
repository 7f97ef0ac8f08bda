import { workingDays } from '@hiring/domain/job-form';
import { formatAmount, formatRupees, readPay, type PayUnit } from '@hiring/domain/pay';
import { shareMet, usualAsks } from '@hiring/domain/pay-advice';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useValues } from '@/hooks/job-form/useField';
import { usePayAsks } from '@/hooks/job-form/useMarket';
import { useJobText } from '@/hooks/jobs/useJobText';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { UnlikelyUnit } from './UnlikelyUnit';

interface Offer {
  paise: number | undefined;
  unit: PayUnit;
}

function Guidance({ paise, unit }: Offer): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const { category, cityId } = useValues('category', 'cityId');
  const asks = usePayAsks(category, cityId);
  const usual = asks && usualAsks(asks, unit);
  if (!usual || category === null || category === 'other') return null;

  const amount = formatRupees(usual.low) + (usual.high > usual.low ? `–${formatAmount(usual.high)}` : '');
  const sentences = [
    t('jobForm.usualAsks', {
      who: t(`jobForm.askers.${category}`),
      city: format.city(cityId),
      range: t(`format.payInWords.${unit}`, { amount }),
      workers: asks.workers,
    }),
    paise && t('jobForm.shareMet', { amount: formatRupees(paise), share: shareMet(asks, paise, unit) }),
  ];
  return (
    <View style={styles.guidance}>
      <Text variant="small" color="navy">
        {sentences
          .filter(Boolean)
          .join(' ')
          .split('*')
          .map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} variant="small" color="navy" bold>
                {part}
              </Text>
            ),
          )}
      </Text>
    </View>
  );
}

export function PayAdvice({ typed }: { typed: string }): ReactElement {
  const text = useJobText();
  const form = useValues('payUnit', 'startDate', 'endDate', 'days', 'startTime', 'endTime');
  const paise = readPay(typed).value;
  const perShift = paise ? text.perShift(paise, form.payUnit, { ...form, days: workingDays(form) }) : null;
  return (
    <>
      {perShift && (
        <Text variant="small" color="secondary">
          {perShift}
        </Text>
      )}
      <UnlikelyUnit typed={typed} />
      <Guidance paise={paise} unit={form.payUnit} />
    </>
  );
}

const styles = StyleSheet.create({
  guidance: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
});
