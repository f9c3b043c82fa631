import type { CrashReports } from './crash-reports';

/** Crashlytics has no web edition, and the website reports to nobody. */
export const crashReports: CrashReports = {
  start: async () => undefined,
  record: async () => undefined,
};
