import {
  REPORT_STATUS_LABELS,
  type ReportCategory,
  type ReportStatus,
} from '@fingerpost/domain/records/reports';
import type { Tone } from '@/styles';
import type { BadgeProps } from '../base/Badge';
import type { IconName } from '../base/Icon';

export const REPORT_STATUS_BADGES: Record<ReportStatus, BadgeProps> = {
  submitted: { label: REPORT_STATUS_LABELS.submitted, icon: 'send', tone: 'info' },
  acknowledged: { label: REPORT_STATUS_LABELS.acknowledged, icon: 'eye-check', tone: 'violet' },
  in_progress: { label: REPORT_STATUS_LABELS.in_progress, icon: 'hammer-wrench', tone: 'warning' },
  resolved: { label: REPORT_STATUS_LABELS.resolved, icon: 'check-circle', tone: 'success' },
  rejected: { label: REPORT_STATUS_LABELS.rejected, icon: 'close-circle', tone: 'neutral' },
};

export const REPORT_CATEGORY_APPEARANCES: Record<ReportCategory, { icon: IconName; tone: Tone }> = {
  pothole: { icon: 'road-variant', tone: 'info' },
  graffiti: { icon: 'spray', tone: 'violet' },
  dumping: { icon: 'trash-can', tone: 'orange' },
  lighting: { icon: 'lightbulb-on-outline', tone: 'warning' },
  tree: { icon: 'tree', tone: 'success' },
  other: { icon: 'dots-horizontal', tone: 'teal' },
};
