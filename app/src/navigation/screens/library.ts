import { declareParams } from './params';

export const libraryScreens = {
  Library: { path: 'library', parent: 'More', params: declareParams<{ q?: string } | undefined>() },
} as const;
