import 'react-native-gesture-handler/jestSetup';

process.env.EXPO_PUBLIC_API_URL =
  process.env.STAND_IN_URLS.split(' ')[Number(process.env.JEST_WORKER_ID) - 1];

// Each of these stands in for code that runs only on a phone.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

jest.mock('expo-crypto', () => ({
  getRandomBytes: require('node:crypto').randomBytes,
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-linking', () => ({
  createURL: (path) => `venuebooking:/${path}`,
}));

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Riyadh' }]),
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
}));

jest.mock(
  'expo-notifications',
  () => require('./notification-centre').expoNotifications,
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-updates', () => ({ reloadAsync: jest.fn(async () => {}) }));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion(region) {
      this.props.onRegionChangeComplete(region, {});
    }
    animateCamera() {}
    componentDidMount() {
      this.props.onMapReady();
    }
    render() {
      return createElement('MapView', this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});
