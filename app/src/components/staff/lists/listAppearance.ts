import type { ListName } from '@fingerpost/domain/lists/names';
import type { HiddenReason } from '@fingerpost/domain/rules/hidden-reason';
import type { BadgeProps } from '@/components/base/Badge';
import type { IconName } from '@/components/base/Icon';

export const LIST_APPEARANCES: Record<ListName, { icon: IconName; emptyMessage: string }> = {
  businesses: { icon: 'storefront', emptyMessage: 'Add them one by one, or import a spreadsheet.' },
  services: { icon: 'hand-heart', emptyMessage: 'Add them one by one, or import a spreadsheet.' },
  events: { icon: 'calendar-star', emptyMessage: 'Add one, or import a spreadsheet or calendar file.' },
  offers: { icon: 'tag', emptyMessage: 'An offer shows on Home and on its business’s page.' },
  'car-parks': { icon: 'parking', emptyMessage: 'Add each car park with its capacity and its pin.' },
  grounds: { icon: 'soccer-field', emptyMessage: 'Add each ground, so that people can check if it is open.' },
  'collection-dates': { icon: 'truck', emptyMessage: 'Residents can book a cleanup once there is a date.' },
  contacts: { icon: 'phone', emptyMessage: 'Start with the front desk and the after-hours line.' },
  notices: { icon: 'bullhorn', emptyMessage: 'A notice is a banner on Home, for a road closure or a storm.' },
  'reply-templates': {
    icon: 'message-text',
    emptyMessage: 'Save the replies to reports that you send most often.',
  },
};

export const HIDDEN_REASONS: Record<HiddenReason, BadgeProps & { explanation: string }> = {
  needsPin: {
    label: 'Needs a pin',
    icon: 'map-marker-question',
    tone: 'warning',
    explanation: 'It is hidden until it has a pin.',
  },
  inactive: {
    label: 'Inactive',
    icon: 'eye-off',
    tone: 'neutral',
    explanation: 'It is hidden while it is inactive.',
  },
  draft: {
    label: 'Draft',
    icon: 'pencil',
    tone: 'violet',
    explanation: 'It is hidden until it is published.',
  },
  businessHidden: {
    label: 'Business hidden',
    icon: 'eye-off',
    tone: 'warning',
    explanation: 'It is hidden because its business is.',
  },
  startsLater: {
    label: 'Starts later',
    icon: 'clock-outline',
    tone: 'info',
    explanation: 'It is hidden until it starts.',
  },
  full: {
    label: 'Full',
    icon: 'account-group',
    tone: 'warning',
    explanation: 'It is full, so it cannot be booked.',
  },
  bookingClosed: {
    label: 'Bookings closed',
    icon: 'lock-clock',
    tone: 'info',
    explanation: 'It is too soon to be booked.',
  },
  ended: {
    label: 'Ended',
    icon: 'history',
    tone: 'neutral',
    explanation: 'It is hidden because it has ended.',
  },
};
