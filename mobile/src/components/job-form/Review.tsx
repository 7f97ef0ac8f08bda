import { stepOf, workingDays } from '@hiring/domain/job-form';
import { readPay } from '@hiring/domain/pay';
import { readHeadcount } from '@hiring/domain/schemas/job-form';
import { cleanLine, cleanText } from '@hiring/domain/text';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { memo, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Money } from '@/components/ui/Money';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useValues } from '@/hooks/job-form/useField';
import { FieldScrollContext } from '@/hooks/job-form/useFieldScroll';
import { useSettled } from '@/hooks/job-form/useSettled';
import { useJobText } from '@/hooks/jobs/useJobText';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { JobFormRoutes } from '@/navigation/routes';

const ICONS = {
  category: 'people-outline',
  startDate: 'calendar-outline',
  startTime: 'time-outline',
  payAmount: 'wallet-outline',
  locality: 'location-outline',
  description: 'document-text-outline',
} satisfies Record<string, IconName>;

interface LineProps {
  field: keyof typeof ICONS;
  value: string | null;
}

const Line = memo(function Line({ field, value }: LineProps): ReactElement {
  const t = useText();
  const navigation = useNavigation<NativeStackNavigationProp<JobFormRoutes>>();
  const scroll = use(FieldScrollContext);
  return (
    <View style={layout.row}>
      <Icon name={ICONS[field]} size={18} color="onNavy" />
      <Text color={value ? 'onNavy' : 'money'} style={styles.value}>
        {value ?? t('jobForm.notSet')}
      </Text>
      <Tap
        aria-label={t(`jobForm.changePart.${field}`)}
        onPress={() =>
          stepOf(field) === 'Location' ? scroll?.reveal(field) : navigation.navigate('Change', { field })
        }
        style={styles.change}
      >
        <Text variant="small" color="onNavy" bold style={styles.link}>
          {t('jobForm.change')}
        </Text>
      </Tap>
    </View>
  );
});

/** The values that are typed on the same screen as the review. They follow at a pause, not on each key. */
function LocationLines(): ReactElement {
  const format = useFormat();
  const { cityId, ...typed } = useValues('cityId', 'locality', 'description');
  const locality = cleanLine(useSettled(typed.locality));
  const description = cleanText(useSettled(typed.description));
  return (
    <>
      <Line field="locality" value={format.place({ cityId, locality }) || null} />
      {description !== '' && <Line field="description" value={description} />}
    </>
  );
}

export function Review(): ReactElement {
  const t = useText();
  const text = useJobText();
  const { category, title, ...role } = useValues('category', 'customRole', 'title', 'headcount', 'jobType');
  const { payAmount, payUnit, ...when } = useValues(
    'startDate',
    'endDate',
    'days',
    'startTime',
    'endTime',
    'payAmount',
    'payUnit',
  );
  const headcount = readHeadcount(role.headcount).value;
  const paise = readPay(payAmount).value;
  return (
    <View style={[layout.hero, styles.card]}>
      <Text role="heading" variant="small" color="onNavySoft">
        {t('jobForm.review')}
      </Text>
      <View style={[layout.wrap, layout.spread, styles.top]}>
        <Text variant="heading" color="onNavy">
          {cleanLine(title) || t('jobs.untitled')}
        </Text>
        {paise && <Money paise={paise} unit={payUnit} />}
      </View>
      <Line
        field="category"
        value={category && headcount ? text.role({ ...role, category, headcount }) : null}
      />
      <Line field="startDate" value={text.dates(when)} />
      <Line field="startTime" value={text.hours(when)} />
      <Line
        field="payAmount"
        value={paise ? text.perShift(paise, payUnit, { ...when, days: workingDays(when) }) : null}
      />
      <LocationLines />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  top: { rowGap: 0 },
  value: { flex: 1, paddingVertical: space.xs },
  change: { alignItems: 'flex-end', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
