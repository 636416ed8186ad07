import { formatNumber } from '@fingerpost/domain/text';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { typography, useBreakpoints, useTheme } from '@/styles';
import type { ChartData } from './chartData';

const HEIGHT = 180;
const LABEL_HEIGHT = 20;
const MIN_BAR_HEIGHT = 2;
/** The fraction of a group's width that its bars fill. */
const BAR_FILL = 0.76;

interface BarPlotProps extends Pick<ChartData, 'series' | 'groups'> {
  /** When false, only the top of the scale is labeled. */
  hasValueLabels: boolean;
}

/** Horizontal positions are percentages, so the plot needs no layout measurement. */
export function BarPlot({ series, groups, hasValueLabels }: BarPlotProps) {
  const { colors } = useTheme();
  const fontSize = useBreakpoints().isCompact ? 9.5 : 11;
  const labelProps = { fill: colors.mutedText, fontFamily: typography.caption.fontFamily, fontSize };
  const centeredLabelProps = { ...labelProps, textAnchor: 'middle' } as const;
  const baseline = HEIGHT - LABEL_HEIGHT;
  const scaleMax = Math.max(1, ...groups.flatMap(({ values }) => values.map((value) => value ?? 0)));

  const barWidth = BAR_FILL / series.length;
  const toPercent = (groupUnits: number) => `${(100 * groupUnits) / groups.length}%`;

  return (
    <Svg width="100%" height={HEIGHT}>
      <Line x1="0" x2="100%" y1={baseline} y2={baseline} stroke={colors.border} />
      {!hasValueLabels && (
        <>
          <Line
            x1="0"
            x2="100%"
            y1={LABEL_HEIGHT}
            y2={LABEL_HEIGHT}
            stroke={colors.border}
            strokeDasharray="4"
          />
          <SvgText {...labelProps} y={LABEL_HEIGHT - 5}>
            {formatNumber(scaleMax)}
          </SvgText>
        </>
      )}
      {groups.map(({ label, axisLabel = label, values }, groupIndex) => (
        <G key={label}>
          {series.map(({ name, tone }, seriesIndex) => {
            const value = values[seriesIndex] ?? null;
            if (value === null) return null;
            const left = groupIndex + (1 - BAR_FILL) / 2 + seriesIndex * barWidth;
            const barHeight = Math.max(MIN_BAR_HEIGHT, ((baseline - LABEL_HEIGHT) * value) / scaleMax);
            return (
              <G key={name}>
                <Rect
                  x={toPercent(left)}
                  y={baseline - barHeight}
                  width={toPercent(barWidth)}
                  height={barHeight}
                  rx={4}
                  fill={colors.tones[tone].solid}
                  stroke={colors.surface}
                />
                {hasValueLabels && (
                  <SvgText
                    {...centeredLabelProps}
                    x={toPercent(left + barWidth / 2)}
                    y={baseline - barHeight - 5}
                  >
                    {formatNumber(value)}
                  </SvgText>
                )}
              </G>
            );
          })}
          <SvgText {...centeredLabelProps} x={toPercent(groupIndex + 0.5)} y={HEIGHT - 4}>
            {axisLabel}
          </SvgText>
        </G>
      ))}
    </Svg>
  );
}
