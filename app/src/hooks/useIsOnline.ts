import { useAppServices } from './useAppServices';
import { useStore } from './useStore';

/** Returns false when the device has no network, and also when the server does not answer. */
export function useIsOnline(): boolean {
  return useStore(useAppServices().onlineStore);
}
