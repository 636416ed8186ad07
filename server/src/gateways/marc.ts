import type { LibraryItem } from '@fingerpost/domain/records/library';
import { getAttribute, getChildren, getText, type XmlElement } from './xml';

/** By MARC 21 leader offset 6, the type of record. */
const FORMATS: Record<string, string> = {
  a: 'Book',
  c: 'Music score',
  d: 'Music score',
  e: 'Map',
  f: 'Map',
  g: 'Video',
  i: 'Spoken recording',
  j: 'Music recording',
  k: 'Picture',
  m: 'Computer file',
  o: 'Kit',
  r: 'Object',
  t: 'Manuscript',
};

// Koha's subfields for withdrawn, lost, damaged and not for loan.
const KOHA_STATUS_CODES = ['0', '1', '4', '7'];

function findFields(record: XmlElement, tag: string, kind = 'datafield'): XmlElement[] {
  return getChildren(record, kind).filter((field) => getAttribute(field, 'tag') === tag);
}

function getSubfield(field: XmlElement | undefined, code: string): string {
  return getText(getChildren(field, 'subfield').find((subfield) => getAttribute(subfield, 'code') === code));
}

/** Removes non-filing marks and the trailing ISBD punctuation, but keeps the full stop of an initial. */
function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/<<|>>|[\u0088\u0089\u0098\u009c¬]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/:;,=]? ?$/, '')
    .replace(/(?<!\b\p{Lu}|\.)\.$/u, '')
    .trim();
}

function readTitle(record: XmlElement): string {
  const [field] = findFields(record, '245');
  const parts = ['a', 'b'].map((code) => cleanText(getSubfield(field, code)));
  return parts.filter(Boolean).join(': ') || 'Untitled';
}

function readAuthor(record: XmlElement): string {
  const [field] = ['100', '110', '700'].flatMap((tag) => findFields(record, tag));
  return cleanText(getSubfield(field, 'a'));
}

function readFormat(record: XmlElement): string {
  const leader = getText(getChildren(record, 'leader')[0]);
  // The parser trims text, so a leader that starts with a blank record length arrives shortened.
  const [recordType = '', bibliographicLevel] = (/^\d{5}/.test(leader) ? leader : leader.padStart(24)).slice(
    6,
    8,
  );
  const format = bibliographicLevel === 's' ? 'Magazine or journal' : (FORMATS[recordType] ?? 'Item');
  const isElectronicOnly = findFields(record, 'AVE').length > 0 && findFields(record, 'AVA').length === 0;
  return isElectronicOnly ? `Electronic ${format.toLowerCase()}` : format;
}

function readKohaCopies(record: XmlElement): boolean[] {
  return (
    findFields(record, '952')
      // The Library of Congress uses tag 952 for notes, which have no status, item number or barcode.
      .filter((copy) => [...KOHA_STATUS_CODES, '9', 'p', 'y'].some((code) => getSubfield(copy, code) !== ''))
      .map(
        (copy) =>
          getSubfield(copy, 'q') === '' &&
          KOHA_STATUS_CODES.every((code) => Number(getSubfield(copy, code)) === 0),
      )
  );
}

function readAlmaHoldings(record: XmlElement): (boolean | null)[] {
  return [...findFields(record, 'AVA'), ...findFields(record, 'AVE')]
    .map((holding) => getSubfield(holding, 'e').toLowerCase())
    .map((status) =>
      ['unavailable', 'not available'].includes(status) ? false : status === 'available' || null,
    );
}

function readAvailability(record: XmlElement): boolean | null {
  const copies = [...readKohaCopies(record), ...readAlmaHoldings(record)];
  if (copies.includes(true)) return true;
  return copies.length === 0 || copies.includes(null) ? null : false;
}

export function readMarcRecord(record: XmlElement): Omit<LibraryItem, 'url'> {
  return {
    id:
      getSubfield(findFields(record, '999')[0], 'c') || getText(findFields(record, '001', 'controlfield')[0]),
    title: readTitle(record),
    author: readAuthor(record),
    format: readFormat(record),
    available: readAvailability(record),
  };
}
