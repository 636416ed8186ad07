import type { BadgeProps } from '../../base/Badge';

export const EVENT_APPEARANCE = { icon: 'calendar-star', tone: 'violet' } as const;

export const IN_PROGRESS_BADGE: BadgeProps = { label: 'On now', icon: 'play-circle', tone: 'success' };
