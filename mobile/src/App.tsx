import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/crash/ErrorBoundary';
import { layout } from '@/components/ui/layout';
import { colors } from '@/constants/tokens';
import { usePendingSignOuts } from '@/hooks/account/usePendingSignOuts';
import { useLoaded } from '@/hooks/useLoaded';
import { forgetAddress } from '@/navigation/links';
import { useLanguage } from '@/hooks/useText';
import { SignInScreen } from '@/screens/sign-in';
import { usePreferences } from '@/state/preferences';
import { useSession } from '@/state/session';

// Navigation, queries, forms and icons load only for someone who is signed in.
const lazySignedInApp = (): ComponentType<{ employerId: string }> =>
  lazy(() => import('@/navigation/SignedInApp'));

export function App(): ReactElement {
  const employerId = useSession(({ session }) => session?.employerId);
  const language = useLanguage();
  const loaded = useLoaded(usePreferences.loaded);
  const [SignedInApp, setSignedInApp] = useState(lazySignedInApp);
  usePendingSignOuts();

  function startOver(): void {
    forgetAddress();
    // A lazy component remembers that it failed to load, so only a new one tries again.
    setSignedInApp(lazySignedInApp);
  }

  const screens = employerId ? <SignedInApp key={employerId} employerId={employerId} /> : <SignInScreen />;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="dark" />
      <View role="main" lang={language} style={[layout.column, styles.page]}>
        <ErrorBoundary onRetry={startOver}>
          <Suspense>{loaded && screens}</Suspense>
        </ErrorBoundary>
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.tintStrong },
  page: { backgroundColor: colors.page },
});
