import { GROUND_STATUS_LABELS, type GroundStatus } from '@fingerpost/domain/records/grounds';
import type { BadgeProps } from '../base/Badge';

export const GROUND_STATUS_BADGES: Record<GroundStatus, BadgeProps> = {
  open: { label: GROUND_STATUS_LABELS.open, icon: 'check-circle', tone: 'success' },
  partial: { label: GROUND_STATUS_LABELS.partial, icon: 'circle-half-full', tone: 'warning' },
  closed: { label: GROUND_STATUS_LABELS.closed, icon: 'close-circle', tone: 'danger' },
};
