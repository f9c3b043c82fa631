import { useWindowDimensions } from 'react-native';

const TWO_COLUMNS_FROM = 800;

/** Whether the window has room for two columns. */
export function useDesktop(): boolean {
  return useWindowDimensions().width >= TWO_COLUMNS_FROM;
}
