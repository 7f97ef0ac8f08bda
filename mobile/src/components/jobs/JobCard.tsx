import { todayInIndia } from '@hiring/domain/calendar';
import type { Job } from '@hiring/domain/schemas/job';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { CardTop } from './CardTop';
import { UnsavedChanges } from './UnsavedChanges';

export const JobCard = memo(function JobCard({ job }: { job: Job }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();

  function when(): string {
    const today = todayInIndia();
    if (job.endDate !== null && job.endDate < today)
      return t('jobs.ended', { day: format.date(job.endDate) });
    if (job.endDate === job.startDate) return format.nearDay(job.startDate);
    if (job.startDate >= today) return t('jobs.from', { day: format.nearDay(job.startDate) });
    return format.workingDays(job.days);
  }

  return (
    <Tap
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id, screen: 'Applicants' })}
      style={layout.card}
    >
      <CardTop
        category={job.category}
        title={job.title}
        subline={`${format.place(job)} · ${when()}`}
        status={job.status}
      />
      <View style={[layout.wrap, layout.spread]}>
        <Text variant="small" color="secondary">
          <Text variant="control" bold>
            {format.pay(job.payAmount, job.payUnit)}
          </Text>
          {` · ${t('jobs.hired', { hired: job.hiredCount, headcount: job.headcount })}`}
        </Text>
        <View style={layout.row}>
          <Text variant="small" color="secondary">
            {t('jobs.applicants', { count: job.applicantCount })}
          </Text>
          {job.newApplicantCount > 0 && (
            <Badge tone="navy" label={t('jobs.newApplicants', { count: job.newApplicantCount })} />
          )}
        </View>
      </View>
      <UnsavedChanges job={job} />
    </Tap>
  );
});
