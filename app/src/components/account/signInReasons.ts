import { SCREEN_TABLE, type ScreenName } from '@/navigation/screenTable';
import type { IconName } from '../base/Icon';

interface SignInReason {
  icon: IconName;
  title: string;
  message: string;
}

const DEFAULT_REASON: SignInReason = {
  icon: 'email-lock-outline',
  title: 'Welcome',
  message: 'With an account you can report issues, book a cleanup and get ground alerts.',
};

export const EXPIRED_SESSION_REASON: SignInReason = {
  icon: 'clock-outline',
  title: 'Your session has ended',
  message: 'Sign in again to carry on. Anything you had entered is still here.',
};

const SCREEN_REASONS: Partial<Record<ScreenName, SignInReason>> = {
  NewReport: {
    icon: 'map-marker-alert-outline',
    title: 'Before you report an issue',
    message: 'We need your email address so that we can tell you what happens next.',
  },
  MyReports: {
    icon: 'clipboard-text-clock-outline',
    title: 'Your reports are private',
    message: 'Use the email address that you reported with to see them.',
  },
  MyBookings: {
    icon: 'truck-outline',
    title: 'To book or change a cleanup',
    message: 'We need your email address to confirm your booking and remind you.',
  },
  GroundsSubscribe: {
    icon: 'bell-outline',
    title: 'To get ground alerts',
    message: 'We need your email address so that we can tell you when a ground closes or reopens.',
  },
  Staff: {
    icon: 'shield-account-outline',
    title: 'For council staff',
    message: 'Use your council email address to open the staff area.',
  },
};

/** A screen without a reason of its own inherits its parent's. */
export function getSignInReason(screenName: ScreenName | undefined): SignInReason {
  if (!screenName) return DEFAULT_REASON;
  return SCREEN_REASONS[screenName] ?? getSignInReason(SCREEN_TABLE[screenName].parent);
}
