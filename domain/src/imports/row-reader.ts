import { getListFields } from '../lists/descriptions';
import type { FieldKind } from '../lists/field';
import type { ImportColumn, ImportListName } from '../records/imports';
import { validateInput } from '../schemas/validate';
import { idSchema } from '../schemas/values';
import { cleanText, getRowErrorMessage, type ImportCandidate, quoteText, RowError } from './candidate';
import { getPartIndex } from './column-match';
import type { DateSettings } from './event-time-text';
import { type Cell, FIELD_READERS, joinCells } from './field-readers';

/** A row that is not empty. Its cells are trimmed. */
export interface SheetRow extends Partial<Pick<ImportCandidate, 'problems' | 'notes'>> {
  rowNumber: number;
  cells: string[];
}

const MISSING_VALUE = /^(#?n\/?a|null|[-–—])$/i;
const FORMULA_ERROR = /^#(ref!|value!|name\?|div\/0!|num!|#{3,})$/i;
const MULTILINE_KINDS: FieldKind[] = ['longText', 'weeklyHours'];

function joinLines(text: string): string {
  return text
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(', ')
    .replaceAll(',, ', ', ');
}

function cleanCells(cells: Cell[], kind: FieldKind): Cell[] {
  const errorCell = cells.find(({ text }) => FORMULA_ERROR.test(text));
  if (errorCell) throw new RowError(`${quoteText(errorCell.text)} is a spreadsheet error.`);
  return cells
    .filter(({ text }) => !MISSING_VALUE.test(text))
    .map(({ heading, text }) => ({
      heading,
      text: cleanText(MULTILINE_KINDS.includes(kind) ? text : joinLines(text)),
    }));
}

export function createRowReader(
  listName: ImportListName,
  columns: ImportColumn[],
  fixedValues: Record<string, string>,
  settings: DateSettings,
): (row: SheetRow) => ImportCandidate {
  const idIndex = columns.findIndex(({ field }) => field === 'id');
  const fields = getListFields(listName).map(([key, { label, kind }]) => ({
    key,
    label,
    kind,
    fieldColumns: columns
      .flatMap(({ heading, field }, index) =>
        field === key ? [{ heading, index, partIndex: getPartIndex(listName, key, heading) }] : [],
      )
      .sort((first, second) => first.partIndex - second.partIndex),
  }));

  return (row) => {
    // Another system's id, such as 17, identifies nothing here.
    const id = validateInput(idSchema, row.cells[idIndex]);
    const values = id.isValid ? { id: id.value } : {};
    const candidate: ImportCandidate = {
      rowNumber: row.rowNumber,
      values,
      problems: [...(row.problems ?? [])],
      notes: [...(row.notes ?? [])],
    };

    for (const { key, label, kind, fieldColumns } of fields) {
      const rawCells =
        fieldColumns.length > 0
          ? fieldColumns.map(({ heading, index }) => ({ heading, text: row.cells[index] ?? '' }))
          : [{ heading: '', text: fixedValues[key]?.trim() ?? '' }];
      try {
        // A row with an id was exported from here, so even "NA" is its stored text.
        const cells = (id.isValid ? rawCells : cleanCells(rawCells, kind)).filter(({ text }) => text !== '');
        if (cells.length === 0) continue;
        Object.assign(
          values,
          FIELD_READERS[key]?.(cells, candidate, settings) ?? { [key]: joinCells(cells) },
        );
      } catch (error) {
        candidate.problems.push(`${label}: ${getRowErrorMessage(error)}`);
      }
    }
    return candidate;
  };
}
