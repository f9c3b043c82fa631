import { TurboModuleRegistry } from 'react-native';

export interface CrashReports {
  /** From here on, uncaught errors are reported. */
  start(): Promise<void>;
  /** Reports an error that the app has survived. */
  record(error: unknown): Promise<void>;
}

/** Any message might quote what a person typed, so only the error's kind and its stack leave the phone. */
function withoutMessage(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error();
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(error.name), {
    stack: [error.name, ...frames].join('\n'),
  });
}

/** Null in Expo Go, and in a build made without Firebase's files. */
async function loadCrashlytics() {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return null;
  const { getCrashlytics, recordError } =
    await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return { record: (error: Error) => recordError(crashlytics, error) };
}

export const crashReports: CrashReports = {
  async start() {
    if (!(await loadCrashlytics())) return;
    // Crashlytics has just put in its own handler, which would send the message too.
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      if (__DEV__) console.error(error);
      report(withoutMessage(error), isFatal);
    });
  },

  async record(error) {
    (await loadCrashlytics())?.record(withoutMessage(error));
  },
};
