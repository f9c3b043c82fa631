import { useAppSelector } from './use-store';

export function useOnline(): boolean {
  return useAppSelector((state) => state.online);
}
