import { buildExportTable } from '@fingerpost/domain/imports/export-rows';
import type { ListName } from '@fingerpost/domain/lists/names';
import type { VersionedRecord } from '@fingerpost/domain/records/common';
import type { Executor } from '../../db/executor';
import { findListRecords, findOffersWithBusiness } from '../../db/queries/list-records';
import type { ServiceContext } from '../context';
import { formatCsv } from '../csv';

async function findExportRecords(executor: Executor, listName: ListName): Promise<VersionedRecord[]> {
  if (listName !== 'offers') return findListRecords(executor, listName);
  const offers = await findOffersWithBusiness(executor);
  // The Business column is for people to read.
  return offers.map((offer) => ({ ...offer, business_id: offer.business.name }));
}

export async function exportList(
  { database, settings }: ServiceContext,
  listName: ListName,
): Promise<string> {
  const records = await findExportRecords(database, listName);
  const { headings, rows } = buildExportTable(listName, records, settings.VILLAGE_TIME_ZONE);
  return formatCsv(headings, rows);
}
