import { lazyScreen } from '../navigation/lazy-screen';

export const BusinessScreen = lazyScreen(
  async () => (await import('./website')).Website,
);
