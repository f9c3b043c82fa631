// The browser handles its own gestures, which keeps the library out of the web bundle.
export { View as GestureRoot } from 'react-native';
