import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { layout } from '@/components/ui/layout';
import { colors } from '@/constants/tokens';
import { useLoaded } from '@/hooks/useLoaded';
import { SignInScreen } from '@/screens/sign-in';
import { usePreferences } from '@/state/preferences';
import { useSession } from '@/state/session';

// Navigation, queries, forms and icons load only for someone who is signed in.
const SignedInApp = lazy(() => import('@/navigation/SignedInApp'));

export function App(): ReactElement {
  const employerId = useSession(({ session }) => session?.employerId);
  const loaded = useLoaded(usePreferences.loaded);
  const screens = employerId ? <SignedInApp key={employerId} employerId={employerId} /> : <SignInScreen />;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="dark" />
      <View role="main" style={[layout.column, styles.page]}>
        <Suspense>{loaded && screens}</Suspense>
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.tintStrong },
  page: { backgroundColor: colors.page },
});
