import type { Connection } from '../records/connections';
import { HOUR_MS } from '../time/calendar';

const MAX_PARKING_SILENCE_MS = HOUR_MS;

export type ConnectionHealth = 'notConfigured' | 'unused' | 'working' | 'failing' | 'silent';

export function getConnectionHealth(
  { name, is_configured, last_success_at, last_error_at }: Connection,
  now: Date,
): ConnectionHealth {
  if (!is_configured) return 'notConfigured';
  if (last_error_at !== null && last_error_at > (last_success_at ?? '')) return 'failing';
  if (last_success_at === null) return 'unused';
  // A counter that stops posting causes no error, so only its silence shows the fault.
  const isSilent = now.getTime() - Date.parse(last_success_at) > MAX_PARKING_SILENCE_MS;
  return name === 'parking' && isSilent ? 'silent' : 'working';
}
