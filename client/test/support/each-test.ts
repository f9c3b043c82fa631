import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';

import { tokenVault } from '@/services/device/token-vault';

import { notificationCentre } from './notification-centre';

configure({ asyncUtilTimeout: 15_000 });

// A phone ends an app's timers and calls along with it. Here they would run on into the next test.
const { fetch, setTimeout } = globalThis;
const timers = [];
let currentTest = {};

globalThis.setTimeout = (...args) => {
  timers.push(setTimeout(...args));
  return timers.at(-1);
};

globalThis.fetch = (...args) => {
  const caller = currentTest;
  return fetch(...args).finally(
    () => caller !== currentTest && new Promise(() => {}),
  );
};

// The server's answers and the hub's events come when they come, between a test's steps too,
// so React is told not to expect every update inside act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(async () => {
  notificationCentre.reset();
  await AsyncStorage.clear();
  await tokenVault.write(null);
});

afterEach(() => {
  cleanup();
  currentTest = {};
});

afterAll(() => {
  timers.forEach(clearTimeout);
  globalThis.setTimeout = () => 0;
});
