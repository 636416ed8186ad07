import type { Profile } from '@fingerpost/domain/records/account';
import { useAppServices } from './useAppServices';
import { useStore } from './useStore';

/** Returns the signed-in person, or null when signed out or expired. */
export function useProfile(): Profile | null {
  const { token, profile } = useStore(useAppServices().session.store);
  return token ? profile : null;
}
