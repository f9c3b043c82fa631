import { useWindowDimensions } from 'react-native';

const DESKTOP_WIDTH = 900;

export function useDesktop(): boolean {
  return useWindowDimensions().width >= DESKTOP_WIDTH;
}
