import { formatNumber } from '@fingerpost/domain/text';
import type { ScreenTarget } from '@/navigation/screenTable';
import type { Tone } from '@/styles';
import type { IconName } from '../base/Icon';

interface RowContent {
  title: string;
  subtitle: string | null;
  icon: IconName;
  tone?: Tone;
}

export interface SearchResult extends RowContent {
  target: ScreenTarget;
}

interface ShowMoreRow extends RowContent {
  groupTitle: string;
}

/** Every row has one shape, so that a keystroke changes the text of the mounted rows and mounts no others. */
export type SearchRow = (SearchResult | ShowMoreRow) & {
  /** Set on the first row of a group. */
  heading?: string;
};

interface ResultGroup {
  title: string;
  results: SearchResult[];
  /** The number of matches, when `results` holds only the first of them. */
  matchCount?: number;
}

export function listGroupRows({ title, results, matchCount = 0 }: ResultGroup): SearchRow[] {
  const rows = results.map((result, index) => ({ ...result, heading: index === 0 ? title : undefined }));
  if (matchCount <= results.length) return rows;
  const subtitle = `${formatNumber(matchCount - results.length)} more under “${title}”`;
  return [
    ...rows,
    { title: 'Show more', subtitle, icon: 'chevron-down', tone: 'neutral', groupTitle: title },
  ];
}

export function buildLibraryRow(searchText: string): SearchRow {
  return {
    title: `Search the library for “${searchText}”`,
    subtitle: 'Books, films and more in the catalogue',
    icon: 'bookshelf',
    tone: 'teal',
    target: ['Library', { q: searchText }],
    heading: 'Library',
  };
}
