import { createAction, createReducer } from '@reduxjs/toolkit';
import type { SpecialHours } from '@venue-booking/core';
import type {
  TypedFirstDetails,
  TypedFirstServices,
  TypedHours,
} from '@venue-booking/core/forms';

/** Each step's form as it was typed. One that is missing is still as the website suggested it. */
export interface DraftForms {
  details?: Partial<TypedFirstDetails>;
  hours?: TypedHours;
  services?: TypedFirstServices;
}

/** A venue on its way to being registered. Its photos are in `draft-photos`. */
export interface VenueDraft extends DraftForms {
  step?: number;
  specialHours?: SpecialHours[];
  /** Set before the venue is sent, so that its photos follow even if the answer is lost. */
  sent?: boolean;
}

export const draftChanged = createAction<VenueDraft>('venueDraft/changed');
export const draftAdopted = createAction<VenueDraft | null>(
  'venueDraft/adopted',
);
export const draftFinished = createAction('venueDraft/finished');

export const venueDraftReducer = createReducer<VenueDraft | null>(
  null,
  (builder) =>
    builder
      .addCase(draftChanged, (draft, { payload }) => ({ ...draft, ...payload }))
      .addCase(draftAdopted, (_draft, { payload }) => payload)
      .addCase(draftFinished, () => null),
);

export const selectVenueDraft = (state: {
  personal: { venueDraft: VenueDraft | null };
}): VenueDraft | null => state.personal.venueDraft;
