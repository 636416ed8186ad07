import type { Tone } from '@/styles';

export interface ChartGroup {
  /** The group's row heading in the table. It must be unique. */
  label: string;
  /** The text under the bars. Defaults to `label`; an empty string leaves it out. */
  axisLabel?: string;
  /** One value for each series; null where there is no data. */
  values: (number | null)[];
}

export interface ChartData {
  /** The accessible name of the table. */
  label: string;
  /** What a group is, such as "Week" or "Category". */
  groupHeading: string;
  series: { name: string; tone: Tone }[];
  groups: ChartGroup[];
  onSelect(groupIndex: number, seriesIndex: number): void;
}
