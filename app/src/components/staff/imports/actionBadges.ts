import type { ImportAction } from '@fingerpost/domain/records/imports';
import type { BadgeProps } from '@/components/base/Badge';

export const ACTION_BADGES: Record<ImportAction, BadgeProps> = {
  create: { label: 'New', icon: 'plus', tone: 'success' },
  update: { label: 'Changed', icon: 'pencil', tone: 'info' },
  unchanged: { label: 'Unchanged', icon: 'check', tone: 'neutral' },
  skip: { label: 'Skipped', icon: 'close', tone: 'danger' },
};
