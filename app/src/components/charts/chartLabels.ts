import type { ChartGroup } from './chartData';

const AXIS_LABEL_WIDTH = 68;
/** The chart width that each character of a value label needs, the gaps between groups included. */
const VALUE_CHARACTER_WIDTH = 10;

/** Drops the labels that would overlap at `width`. A group without its own `axisLabel` always keeps its name. */
export function fitChartLabels(groups: ChartGroup[], width: number) {
  const labelStep = Math.ceil((groups.length * AXIS_LABEL_WIDTH) / Math.max(width, AXIS_LABEL_WIDTH));
  const labelOffset = Math.floor(labelStep / 2);
  const hasRoom = (index: number) => index % labelStep === labelOffset && index + labelOffset < groups.length;
  const valueLengths = groups.flatMap(({ values }) => values.map((value) => String(value ?? '').length));
  return {
    groups: groups.map((group, index) =>
      group.axisLabel && !hasRoom(index) ? { ...group, axisLabel: '' } : group,
    ),
    hasValueLabels: valueLengths.length * Math.max(...valueLengths) * VALUE_CHARACTER_WIDTH <= width,
  };
}
