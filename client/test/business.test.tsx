import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '@/services/navigation';

import { launch, standIn } from './support/launch';

const currentScreen = () => navigationRef.getCurrentRoute().name;

test('managing a venue opens the website in the browser and leaves Profile in place', async () => {
  const { staff } = await standIn.registerVenue();
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await launch('/profile', { as: staff });
  fireEvent.press(await screen.findByRole('button', { name: /Manage/ }));

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(`${standIn.url}/business`),
  );
  await waitFor(() => expect(currentScreen()).toBe('Profile'));
});

test('a link to the website says so when no browser opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser'));
  await launch('/business/team');

  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  await waitFor(() => expect(currentScreen()).toBe('Home'));
});
