import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ContactSheet } from '@/components/contact/ContactSheet';
import { useCleanExit } from '@/hooks/account/useLeave';
import { useSendChanges } from '@/hooks/applicants/useSendChanges';
import { useAccountCache } from '@/hooks/useAccountCache';
import { useLoaded } from '@/hooks/useLoaded';
import { useText } from '@/hooks/useText';
import { accountDataLoaded } from '@/state/account-data';
import { keepListsFilling } from '@/services/device/list-timing';
import { links } from './links';
import { Stack } from './Stack';

keepListsFilling();

/** Apart from the screens, which must not be drawn again for every change in the queue. */
function ChangeSender(): null {
  useSendChanges();
  return null;
}

/** Waits for the device's stores, never for the network. */
function Screens(): ReactElement | null {
  const t = useText();
  const restoring = useIsRestoring();
  const loaded = useLoaded(accountDataLoaded);
  if (restoring || !loaded) return null;
  return (
    <NavigationContainer linking={links} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack />
      <ContactSheet />
      <ChangeSender />
    </NavigationContainer>
  );
}

export default function SignedInApp({ employerId }: { employerId: string }): ReactElement {
  useCleanExit(employerId);
  return (
    <PersistQueryClientProvider {...useAccountCache(employerId)}>
      <GestureHandlerRootView>
        <Screens />
      </GestureHandlerRootView>
    </PersistQueryClientProvider>
  );
}
