import type { IconName } from '../base/Icon';

export const STORED_DATA_TOPICS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'eye-off-outline',
    title: 'When you browse',
    subtitle:
      'Nothing. There are no ads or trackers. What you save, and your position for “nearest first”, stay on your device.',
  },
  {
    icon: 'account-outline',
    title: 'When you sign in',
    subtitle:
      'Your email address, your ground alert choices and, if you allow notifications, a code that identifies your phone.',
  },
  {
    icon: 'map-marker-alert-outline',
    title: 'When you report an issue',
    subtitle:
      'What you write, your photo and the pin. Your words and photo are seen only by you and council staff. Others reporting nearby see its category, status, age and place.',
  },
  {
    icon: 'truck-outline',
    title: 'When you book a cleanup',
    subtitle: 'The address, date and items. Only you and council staff see them.',
  },
];
