import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { JobsScreen } from '@/screens/jobs';
import { ProfileSetupScreen } from '@/screens/profile-setup';
import { useSession } from '@/state/session';
import type { Routes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

/** `getComponent` leaves a screen's code unrun until it is first opened. */
export function Stack(): ReactElement {
  const isNew = useSession(({ session }) => session?.isNew);
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      {isNew ? (
        <Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />
      ) : (
        <>
          <Screen name="Jobs" getComponent={() => JobsScreen} />
        </>
      )}
    </Navigator>
  );
}
