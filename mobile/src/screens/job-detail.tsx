import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JobGone } from '@/components/applicants/JobGone';
import { JobTabBar } from '@/components/applicants/JobTabBar';
import { Screen } from '@/components/frame/Screen';
import { ShareJobButton } from '@/components/jobs/ShareJobButton';
import { PushOffer } from '@/components/notifications/PushOffer';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { Waiting } from '@/components/ui/Waiting';
import { colors, size } from '@/constants/tokens';
import { useJob } from '@/hooks/jobs/useJobs';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { JobTabRoutes, ScreenProps } from '@/navigation/routes';
import { ApplicantsTab } from './applicants';
import { SmartMatchesTab } from './smart-matches';

const Tabs = createBottomTabNavigator<JobTabRoutes>();

export function JobDetailScreen({ route, navigation }: ScreenProps<'JobDetail'>): ReactElement {
  const t = useText();
  const format = useFormat();
  const query = useJob(route.params.jobId);
  const job = query.data;
  const isGone = query.error?.isPassing === false;

  if (!job || isGone)
    return (
      <Screen header={<Header title={t('applicants.job')} />}>
        <View style={layout.list}>{isGone ? <JobGone /> : <Waiting query={query} />}</View>
      </Screen>
    );

  return (
    <Screen
      toEdge
      toastLift={size.tabBar}
      header={
        <Header
          title={job.title}
          subtitle={format.place(job)}
          onBack={() => navigation.goBack()}
          action={<ShareJobButton job={job} />}
        />
      }
    >
      <PushOffer jobId={job.id} />
      <Tabs.Navigator
        key={job.id}
        backBehavior="none"
        tabBar={(props) => <JobTabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      >
        <Tabs.Screen name="Applicants">
          {(tab) => <ApplicantsTab job={job} onSeeMatches={() => tab.navigation.navigate('Matches')} />}
        </Tabs.Screen>
        <Tabs.Screen name="Matches">{() => <SmartMatchesTab job={job} />}</Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}
