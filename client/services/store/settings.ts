import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { NavigationState } from '@react-navigation/native';
import type { Calendar, Locale } from '@venue-booking/core';
import { getLocales } from 'expo-localization';

import { createLanguage } from '@/services/language/language';

interface Settings {
  /** Null until the person chooses; the device's language stands in. */
  locale: Locale | null;
  arabicDigits: boolean;
  /** The calendar that the month picker pages by. */
  calendar: Calendar;
  /** The screens to return to after the reload that changes the layout's direction. */
  resumeAt: NavigationState | null;
}

const initialState: Settings = {
  locale: null,
  arabicDigits: false,
  calendar: 'gregorian',
  resumeAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    localeChosen: (state, { payload }: PayloadAction<Locale>) => ({
      ...state,
      locale: payload,
    }),
    digitsChosen: (state, { payload }: PayloadAction<boolean>) => ({
      ...state,
      arabicDigits: payload,
    }),
    calendarChosen: (state, { payload }: PayloadAction<Calendar>) => ({
      ...state,
      calendar: payload,
    }),
    resumePointSet: (
      state,
      { payload }: PayloadAction<NavigationState | null>,
    ) => ({ ...state, resumeAt: payload }),
  },
});

export const { localeChosen, digitsChosen, calendarChosen, resumePointSet } =
  settingsSlice.actions;

function deviceLocale(): Locale {
  return getLocales()[0].languageCode === 'ar' ? 'ar' : 'en';
}

export const selectLanguage = createSelector(
  [
    (state: { settings: Settings }) => state.settings.locale,
    (state: { settings: Settings }) => state.settings.arabicDigits,
  ],
  (locale, arabicDigits) =>
    createLanguage(locale ?? deviceLocale(), arabicDigits),
);
