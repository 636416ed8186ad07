import type { ListName } from '../lists/names';
import type { DateRange } from './common';
import type { Business, CommunityService, VillageEvent } from './guide';

export const IMPORT_LIST_NAMES = ['businesses', 'services', 'events'] as const satisfies ListName[];

export type ImportListName = (typeof IMPORT_LIST_NAMES)[number];

export function isImportListName(name: string): name is ImportListName {
  return IMPORT_LIST_NAMES.some((listName) => listName === name);
}

export const DATE_ORDERS = ['day_first', 'month_first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** Some fields of a business, a service or an event. */
export type ImportRecord = Partial<Omit<Business, 'hours'> & CommunityService & VillageEvent>;

export type ImportAction = 'create' | 'update' | 'unchanged' | 'skip';

export interface ImportRow {
  /** The spreadsheet's row, or the position among a calendar's occurrences. */
  row_number: number;
  action: ImportAction;
  /** The record after the import. For `skip`, the values that could be read. */
  record: ImportRecord;
  /** For `update`, the stored value of each field that changes. */
  previous: ImportRecord;
  /** Why the action is `skip`. Empty for any other action. */
  problems: string[];
  /** The assumptions that were made, and the values worth checking. */
  notes: string[];
}

export interface ImportColumn {
  heading: string;
  example: string;
  /** The key of the field that the column fills, or null when it is ignored. */
  field: string | null;
}

export interface SpreadsheetLayout {
  sheet_names: string[];
  sheet: string;
  heading_row_number: number;
  columns: ImportColumn[];
  /** True when the file's own dates do not determine the date order. */
  has_ambiguous_dates: boolean;
}

export interface ImportReply {
  rows: ImportRow[];
  /** Present for a CSV or Excel file. */
  spreadsheet?: SpreadsheetLayout;
  /** Present for an iCalendar file. */
  calendar?: DateRange;
}
