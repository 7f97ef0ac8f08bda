import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './server-address';

/** Tells `listener` whether the server can be reached, until the returned function is called. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  // The default probe asks Google. Any answer from our own server shows that the connection works.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverAddress()}/health`,
    reachabilityTest: () => Promise.resolve(true),
  });
  // Both values are null until they are known, and unknown is not offline.
  return NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false && state.isInternetReachable !== false),
  );
}
