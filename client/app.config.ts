import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Venue Booking',
  slug: 'venue-booking',
  scheme: 'venuebooking',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
