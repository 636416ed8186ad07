import { declareParams, ID_PARAMS } from './params';

export const guideScreens = {
  Directory: { path: 'directory' },
  BusinessDetail: { path: 'directory/:id', parent: 'Directory', params: ID_PARAMS },
  Events: { path: 'events' },
  EventDetail: { path: 'events/:id', parent: 'Events', params: ID_PARAMS },
  Offers: { path: 'offers', parent: 'Home' },
  Search: { path: 'search', parent: 'Home', params: declareParams<{ q?: string } | undefined>() },
  Services: { path: 'services', parent: 'More' },
  ServiceDetail: { path: 'services/:id', parent: 'Services', params: ID_PARAMS },
  Contact: { path: 'contact', parent: 'More' },
} as const;
