import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { usePushes } from '@/hooks/push/usePushes';
import { EditProfileScreen } from '@/screens/edit-profile';
import { JobDetailScreen } from '@/screens/job-detail';
import { JobFormScreen } from '@/screens/job-form';
import { JobsScreen } from '@/screens/jobs';
import { NotificationsScreen } from '@/screens/notifications';
import { ProfileSetupScreen } from '@/screens/profile-setup';
import { SettingsScreen } from '@/screens/settings';
import { WorkerProfileScreen } from '@/screens/worker-profile';
import { useSession } from '@/state/session';
import type { Routes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

/** `getComponent` leaves a screen's code unrun until it is first opened. */
export function Stack(): ReactElement {
  const isNew = useSession(({ session }) => session?.isNew);
  usePushes();
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      {isNew ? (
        <Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />
      ) : (
        <>
          <Screen name="Jobs" getComponent={() => JobsScreen} />
          <Screen name="JobForm" getComponent={() => JobFormScreen} />
          <Screen name="JobDetail" getComponent={() => JobDetailScreen} />
          <Screen name="Worker" getComponent={() => WorkerProfileScreen} />
          <Screen name="Notifications" getComponent={() => NotificationsScreen} />
          <Screen name="Settings" getComponent={() => SettingsScreen} />
          <Screen name="EditProfile" getComponent={() => EditProfileScreen} />
        </>
      )}
    </Navigator>
  );
}
