import type { Store } from '@reduxjs/toolkit';
import { getStoredState, type PersistConfig } from 'redux-persist';

import { reloadApp } from '@/services/device/layout-direction';

import type { RootState } from './reducer';
import { selectUser } from './session';
import { draftAdopted, selectVenueDraft } from './venue-draft';

/** A browser's tabs share their storage. One that fell behind would write its person or its draft back over the newer. */
export function followOtherTabs(
  store: Store<RootState>,
  persistence: PersistConfig<RootState>,
): void {
  addEventListener('storage', async () => {
    const stored = (await getStoredState(persistence)) as RootState | undefined;
    if (!stored) return;
    const own = store.getState();
    if (selectUser(stored)?.id !== selectUser(own)?.id) return reloadApp();

    const [theirs, ours] = [selectVenueDraft(stored), selectVenueDraft(own)];
    if (JSON.stringify(theirs) === JSON.stringify(ours)) return;
    // The tab that is being typed in is ahead, and saves its own draft again.
    store.dispatch(
      draftAdopted(document.hasFocus() ? structuredClone(ours) : theirs),
    );
  });
}
