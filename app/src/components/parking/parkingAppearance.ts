import type { CarPark } from '@fingerpost/domain/records/parking';
import type { ParkingBand, ParkingStatus } from '@fingerpost/domain/rules/parking';
import { formatNumber } from '@fingerpost/domain/text';
import type { Tone } from '@/styles';
import type { BadgeProps } from '../base/Badge';
import type { MapPin } from '../map/VillageMap';

export const BAND_TONES: Record<ParkingBand, Tone> = {
  green: 'success',
  amber: 'warning',
  red: 'danger',
  grey: 'neutral',
};

const BAND_BADGES: Partial<Record<ParkingBand, Omit<BadgeProps, 'tone'>>> = {
  green: { label: 'Plenty free', icon: 'check-circle' },
  amber: { label: 'Filling up', icon: 'alert' },
  red: { label: 'Almost full', icon: 'alert-circle' },
};

export function getParkingBadge(status: ParkingStatus): BadgeProps | undefined {
  const tone = BAND_TONES[status.band];
  if ('freeSpaces' in status && status.freeSpaces === 0) return { label: 'Full', icon: 'close-circle', tone };
  const badge = BAND_BADGES[status.band];
  return badge && { ...badge, tone };
}

export function buildCarParkPin({ id, name, lat, lng }: CarPark, status: ParkingStatus): MapPin {
  const pin = { id, name, lat, lng, tone: BAND_TONES[status.band] };
  if (!('freeSpaces' in status)) {
    return status.state === 'closed' ? { ...pin, label: 'Closed' } : { ...pin, icon: 'parking' };
  }
  return {
    ...pin,
    icon: status.state === 'stale' ? 'clock-alert-outline' : 'parking',
    label: status.freeSpaces === 0 ? 'Full' : formatNumber(status.freeSpaces),
  };
}
