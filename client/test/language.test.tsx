import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import * as Updates from 'expo-updates';
import { I18nManager } from 'react-native';

import { DirectionRoot } from '@/components/direction-root';
import { DualDate } from '@/components/dual-date';
import { LanguageContext } from '@/hooks/use-language';
import { createLanguage } from '@/services/language/language';

import { coldStart, launch } from './support/launch';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
}));

const layoutDirection = () =>
  screen.UNSAFE_getByType(DirectionRoot).children[0];

async function choose(language) {
  fireEvent.press(await screen.findByRole('radio', { name: language }));
}

beforeEach(() => {
  jest.mocked(Updates.reloadAsync).mockClear();
  jest.spyOn(I18nManager, 'allowRTL').mockClear();
  jest.spyOn(I18nManager, 'forceRTL').mockClear();
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en' }]);
  I18nManager.isRTL = false;
});

test('with slow storage and a phone that stays left to right, Arabic reloads once and returns to the same screen, mirrored', async () => {
  await launch('/profile');
  const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    await write(key, value);
  });
  let storedAtReload;
  jest.mocked(Updates.reloadAsync).mockImplementationOnce(async () => {
    storedAtReload = await AsyncStorage.getItem('persist:venue-booking');
  });

  await choose('العربية');
  await waitFor(() => expect(storedAtReload).toBeDefined());
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);

  // A reload keeps only what had reached storage.
  jest.mocked(AsyncStorage.setItem).mockImplementation(write);
  await AsyncStorage.setItem('persist:venue-booking', storedAtReload);
  await coldStart();

  expect(await screen.findByRole('heading', { name: 'حسابي' })).toBeVisible();
  expect(layoutDirection().props.style).toContainEqual({ direction: 'rtl' });
  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
});

test('English on an Arabic phone runs left to right', async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'ar' }]);
  I18nManager.isRTL = true;
  await launch('/profile', { locale: null });
  expect(await screen.findByRole('heading', { name: 'حسابي' })).toBeVisible();

  await choose('English');
  await waitFor(() => expect(Updates.reloadAsync).toHaveBeenCalledTimes(1));
  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(false);
  expect(layoutDirection().props.style).toContainEqual({ direction: 'ltr' });
});

test('where expo-updates refuses to reload, Expo itself does', async () => {
  jest
    .mocked(Updates.reloadAsync)
    .mockRejectedValueOnce(new Error('Not in development'));
  await launch('/profile');
  await choose('العربية');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
});

test('in Arabic, a stretch of time on a line of its own is marked as right to left', () => {
  render(
    <LanguageContext value={createLanguage('ar', false)}>
      <DualDate
        variant="stacked"
        at="2027-01-07T14:00Z"
        end="2027-01-07T15:00Z"
        timeZone="Asia/Riyadh"
      />
    </LanguageContext>,
  );
  expect(screen.getByText('\u200F17:00 – 18:00')).toBeVisible();
});
