import { browsingApi } from '@/services/api/browsing';
import { crashReports } from '@/services/device/crash-reports';
import { loadFonts } from '@/services/device/fonts';
import { selectOrigin } from '@/services/store/place';
import { selectLanguage } from '@/services/store/settings';
import { selectOpeningSide } from '@/services/store/side';
import { type AppStore, openStore } from '@/services/store/store';

/** Asks before Home renders, so that it can open on its venues and not on a skeleton. */
function fetchFirstVenues(store: AppStore): void {
  const state = store.getState();
  if (!state.place.source || selectOpeningSide(state) !== 'Customer') return;
  void store.dispatch(
    browsingApi.endpoints.venues.initiate(selectOrigin(state).position, {
      subscribe: false,
    }),
  );
}

/** Gathers what the first screen needs. */
export async function launch(): Promise<AppStore> {
  const store = await openStore();
  fetchFirstVenues(store);
  // The system's fonts are better than a splash screen that never goes.
  await loadFonts(selectLanguage(store.getState()).locale).catch(
    crashReports.record,
  );
  return store;
}
