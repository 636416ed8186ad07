import { declareParams, ID_PARAMS } from './params';

/** `selected` is the id of the record that shows beside the list at desk width. */
const SELECTION_PARAMS = declareParams<{ selected?: string } | undefined>();

export const guideScreens = {
  Directory: { path: 'directory', params: SELECTION_PARAMS },
  BusinessDetail: { path: 'directory/:id', parent: 'Directory', params: ID_PARAMS },
  Events: { path: 'events', params: SELECTION_PARAMS },
  EventDetail: { path: 'events/:id', parent: 'Events', params: ID_PARAMS },
  Offers: { path: 'offers', parent: 'Home' },
  Search: { path: 'search', parent: 'Home', params: declareParams<{ q?: string } | undefined>() },
  Services: { path: 'services', parent: 'More', params: SELECTION_PARAMS },
  ServiceDetail: { path: 'services/:id', parent: 'Services', params: ID_PARAMS },
  Contact: { path: 'contact', parent: 'More' },
} as const;
