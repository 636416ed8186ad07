import type { ChartGroup } from './chartData';

const AXIS_LABEL_WIDTH = 40;
const AXIS_LABEL_GAP = 12;
/** The chart width that each character of a value label needs, the gaps between groups included. */
const VALUE_CHARACTER_WIDTH = 10;

/** Drops the labels that would overlap at `width`. A group without its own `axisLabel` always keeps its name. */
export function fitChartLabels(groups: ChartGroup[], width: number) {
  const groupWidth = width / groups.length;
  const labelStep = Math.ceil((AXIS_LABEL_WIDTH + AXIS_LABEL_GAP) / groupWidth);
  const isClipped = (index: number) => (index + 0.5) * groupWidth + AXIS_LABEL_WIDTH / 2 > width;
  const hasRoom = (index: number) => index % labelStep === Math.floor(labelStep / 2) && !isClipped(index);
  const valueLengths = groups.flatMap(({ values }) => values.map((value) => String(value ?? '').length));
  return {
    groups: groups.map((group, index) =>
      group.axisLabel && !hasRoom(index) ? { ...group, axisLabel: '' } : group,
    ),
    hasValueLabels: valueLengths.length * Math.max(...valueLengths) * VALUE_CHARACTER_WIDTH <= width,
  };
}
