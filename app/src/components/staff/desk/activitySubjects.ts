import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import type { IconName } from '@/components/base/Icon';
import { LIST_APPEARANCES } from '../lists/listAppearance';

/** Each `subject_type` of the activity log. */
export const ACTIVITY_SUBJECTS: { value: string; label: string; icon: IconName }[] = [
  { value: 'reports', label: 'Reports', icon: 'map-marker-alert-outline' },
  { value: 'bookings', label: 'Cleanups', icon: 'truck-outline' },
  ...LIST_NAMES.map((value) => ({
    value,
    label: LIST_DESCRIPTIONS[value].title,
    icon: LIST_APPEARANCES[value].icon,
  })),
  { value: 'staff', label: 'Staff', icon: 'account-group-outline' },
  { value: 'options', label: 'Settings', icon: 'cog-outline' },
];
