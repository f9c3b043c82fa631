import { createListenerMiddleware } from '@reduxjs/toolkit';

import { api, TAGS } from '@/services/api/api';
import { tokenVault } from '@/services/device/token-vault';

import { draftPhotos } from './draft-photos';
import type { RootState } from './reducer';
import { selectSessionStatus, selectUser } from './session';
import { selectVenueDraft } from './venue-draft';

export const sessionEffects = createListenerMiddleware<RootState>();

sessionEffects.startListening({
  predicate: (_action, current, previous) => current.token !== previous.token,
  effect: (_action, { getState }) => tokenVault.write(getState().token),
});

// Nothing that was fetched for one person may be shown to the next.
sessionEffects.startListening({
  predicate: (_action, current, previous) =>
    selectUser(previous) !== null &&
    selectUser(previous)?.id !== selectUser(current)?.id,
  effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
});

// Whatever failed with the 401, or was fetched as a guest, is fetched again.
sessionEffects.startListening({
  predicate: (_action, current, previous) =>
    selectSessionStatus(current) === 'signedIn' &&
    selectSessionStatus(previous) !== 'signedIn',
  effect: (_action, { dispatch }) =>
    void dispatch(api.util.invalidateTags([...TAGS])),
});

// A draft's photos go when it does, and so with the person.
sessionEffects.startListening({
  predicate: (_action, current, previous) =>
    selectVenueDraft(previous) !== null && selectVenueDraft(current) === null,
  effect: draftPhotos.clear,
});
