import type { ListingContext } from '../rules/hidden-reason';
import { normalizeText } from '../text';
import { getListFields, getRecordTitle } from './descriptions';
import type { FieldKind } from './field';
import type { ListName, ListRecords } from './names';

const SEARCHED_KINDS: FieldKind[] = ['text', 'category', 'phone', 'email', 'website'];

/** Returns a search for records that contain every word of a query. Each record is indexed on first use. */
export function createRecordSearch<Name extends ListName>(
  listName: Name,
  records: ListRecords[Name][],
  businessesById: ListingContext['businessesById'],
): (query: string) => ListRecords[Name][] {
  const keys = getListFields(listName)
    .filter(([, { kind }]) => SEARCHED_KINDS.includes(kind))
    .map(([key]) => key as keyof ListRecords[Name]);
  let texts: string[] | undefined;

  function buildText(record: ListRecords[Name]): string {
    const businessName = 'business_id' in record ? businessesById.get(record.business_id)?.name : '';
    return normalizeText(
      [getRecordTitle(listName, record), businessName, ...keys.map((key) => record[key])].join(' '),
    );
  }

  return (query) => {
    const words = normalizeText(query).match(/\S+/g);
    if (!words) return records;
    texts ??= records.map(buildText);
    return records.filter((_record, index) => words.every((word) => texts?.[index]?.includes(word)));
  };
}
