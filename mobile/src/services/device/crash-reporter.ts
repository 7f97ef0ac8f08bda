import { TurboModuleRegistry } from 'react-native';

type Handler = ReturnType<typeof ErrorUtils.getGlobalHandler>;

interface Crashlytics {
  record(error: Error): void;
  /** Reports an uncaught error, then hands it to the system. */
  handleUncaught: Handler;
}

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: true;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** Expo Go, and a build made without Firebase files, have no such module, and importing Firebase would throw. */
const isBuiltIn = (): boolean => TurboModuleRegistry.get('NativeRNFBTurboCrashlytics') != null;

const systemHandler = ErrorUtils.getGlobalHandler();
let loading: Promise<Crashlytics> | undefined;

/** Loaded at the first report, so that a start with nothing to report pays nothing. */
function crashlytics(): Promise<Crashlytics> {
  return (loading ??= import('@react-native-firebase/crashlytics').then(({ getCrashlytics, recordError }) => {
    // Crashlytics puts its handler in front of the current one, where it would see errors unscrubbed.
    const ours = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(systemHandler);
    try {
      const instance = getCrashlytics();
      return {
        record: (error) => recordError(instance, error),
        handleUncaught: ErrorUtils.getGlobalHandler(),
      };
    } finally {
      ErrorUtils.setGlobalHandler(ours);
    }
  }));
}

/** Sends `error` as it is. A send that fails is dropped. */
export function sendReport(error: Error): void {
  if (!isBuiltIn()) return;
  crashlytics()
    .then(({ record }) => record(error))
    .catch(() => undefined);
}

export function reportUncaught(scrub: (thrown: unknown) => Error): void {
  if (!isBuiltIn()) return;
  ErrorUtils.setGlobalHandler((thrown, isFatal) => {
    if (__DEV__) console.error(thrown);
    // The system's handler gets the scrubbed one too, since the native crash that it raises is also reported.
    const error = scrub(thrown);
    crashlytics().then(
      ({ handleUncaught }) => handleUncaught(error, isFatal),
      () => systemHandler(error, isFatal),
    );
  });
  // Crashlytics watches a Promise polyfill that Hermes does not use. In development React Native watches.
  if (!__DEV__)
    (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_, thrown) => sendReport(scrub(thrown)),
    });
}
