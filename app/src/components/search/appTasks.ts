import { createSearchIndex } from '@/lib/search/searchIndex';
import type { SearchResult } from './searchRows';

interface AppTask extends SearchResult {
  /** The words that people use for the task, besides its title. */
  keywords: string;
}

/** The tasks that Search suggests before anything is typed. */
export const SUGGESTED_TASKS: AppTask[] = [
  {
    title: 'Report an issue',
    subtitle: 'Potholes, graffiti, dumping, lighting and trees',
    icon: 'map-marker-alert-outline',
    target: ['NewReport'],
    keywords:
      'pothole pot hole road footpath graffiti vandalism illegal dumping dumped rubbish litter streetlight street light lighting lamp fallen tree branch blocked drain broken damaged hazard problem complaint fix',
  },
  {
    title: 'Book a cleanup',
    subtitle: 'Have bulky household items collected',
    icon: 'truck-outline',
    target: ['NewBooking'],
    keywords:
      'booking council household clean up pickup pick collection kerbside hard bulky rubbish waste junk old mattress furniture sofa couch lounge fridge whitegoods appliance television tv',
  },
  {
    title: 'Grounds',
    subtitle: 'Wet weather closures and alerts',
    icon: 'soccer-field',
    target: ['Grounds'],
    keywords:
      'sports sportsground oval field pitch wet weather rain closed closure status alert soccer football cricket netball rugby',
  },
  {
    title: 'Offers',
    subtitle: 'Deals from local businesses',
    icon: 'tag-outline',
    target: ['Offers'],
    keywords: 'deal discount special coupon voucher',
  },
  {
    title: 'Community services',
    subtitle: 'Help and support nearby',
    icon: 'hand-heart-outline',
    target: ['Services'],
    keywords: 'help support',
  },
  {
    title: 'Library',
    subtitle: 'Search the catalogue',
    icon: 'bookshelf',
    target: ['Library'],
    keywords: 'catalogue book borrow dvd',
  },
  {
    title: 'Contact council',
    subtitle: 'Phone, email, office hours and the after-hours line',
    icon: 'phone-outline',
    target: ['Contact'],
    keywords: 'phone number call email office after hours emergency enquiry help',
  },
];

const OTHER_TASKS: AppTask[] = [
  {
    title: 'Parking',
    subtitle: 'Free spaces right now',
    icon: 'alpha-p-box-outline',
    target: ['Parking'],
    keywords: 'car carpark space spot',
  },
  {
    title: 'Directory',
    subtitle: 'Every local business',
    icon: 'storefront-outline',
    target: ['Directory'],
    keywords: 'local business open now',
  },
  {
    title: 'Events',
    subtitle: 'What is on in the village',
    icon: 'calendar-month-outline',
    target: ['Events'],
    keywords: 'whats calendar today tonight this weekend',
  },
  {
    title: 'My reports',
    subtitle: 'Follow what you have reported',
    icon: 'clipboard-text-clock-outline',
    target: ['MyReports'],
    keywords: 'issue status progress track',
  },
  {
    title: 'My bookings',
    subtitle: 'Check or cancel a cleanup',
    icon: 'calendar-check-outline',
    target: ['MyBookings'],
    keywords: 'cancel cleanup collection',
  },
  {
    title: 'Account',
    subtitle: 'Sign in, alerts and your data',
    icon: 'account-outline',
    target: ['Account'],
    keywords: 'sign out login log delete download data notification settings',
  },
  {
    title: 'About and privacy',
    subtitle: 'What is stored about you',
    icon: 'information-outline',
    target: ['About'],
    keywords: 'personal data',
  },
];

export const taskIndex = createSearchIndex([...SUGGESTED_TASKS, ...OTHER_TASKS], {
  getTitle: (task) => task.title,
  getKeywords: (task) => task.keywords,
});
