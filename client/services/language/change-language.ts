import type { Locale } from '@venue-booking/core';

import {
  reloadApp,
  setLayoutDirection,
} from '@/services/device/layout-direction';
import { navigationRef } from '@/services/navigation';
import { localeChosen, resumePointSet } from '@/services/store/settings';
import type { AppStore } from '@/services/store/store';

/** Only a person's choice ever reloads the app, so a device that ignores the new direction cannot loop. */
export async function changeLanguage(
  store: AppStore,
  locale: Locale,
): Promise<void> {
  store.dispatch(localeChosen(locale));
  const { needsReload } = setLayoutDirection(locale);
  if (!needsReload) return;

  store.dispatch(resumePointSet(navigationRef.getRootState() ?? null));
  await store.flush();
  await reloadApp();
}
