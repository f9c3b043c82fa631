import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

let listeners = [];

beforeEach(() => {
  listeners = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      listeners.unshift(listener);
      return {
        remove: () =>
          (listeners = listeners.filter((other) => other !== listener)),
      };
    });
});

/** Android's back button, which goes to the newest listener first. */
export function pressHardwareBack() {
  act(() => void listeners.some((listener) => listener()));
}
