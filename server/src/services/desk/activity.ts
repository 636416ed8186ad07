import type { ActivityFilter, ListedActivityEntry } from '@fingerpost/domain/records/activity';
import type { Page } from '@fingerpost/domain/records/common';
import { findActivityEntries } from '../../db/queries/activity';
import type { ServiceContext } from '../context';
import { readPage } from '../pages';

export function listActivity(
  { database }: ServiceContext,
  query: ActivityFilter & { cursor?: string },
): Promise<Page<ListedActivityEntry>> {
  return readPage((limit) => findActivityEntries(database, query, limit));
}
