import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { useSvgId } from './Gradient';

const MARKER_RADIUS = 4.5;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface LineSeriesProps {
  values: readonly number[];
  /** The value at the top of `area`. Its bottom is 0. */
  maximum: number;
  area: PlotArea;
  markerIndex: number;
}

export function calculatePointX(index: number, pointCount: number, area: PlotArea): number {
  return area.left + ((area.right - area.left) * index) / Math.max(1, pointCount - 1);
}

export function calculatePointY(value: number, maximum: number, area: PlotArea): number {
  return area.bottom - (maximum > 0 ? ((area.bottom - area.top) * value) / maximum : 0);
}

/** A line, the gradient below it and one marked point. Render it inside an `Svg`. */
export function LineSeries({
  values,
  maximum,
  area,
  markerIndex,
}: LineSeriesProps): ReactElement | null {
  const gradientId = useSvgId();
  const { colors } = useTheme();
  const points = values.map((value, index) => ({
    x: calculatePointX(index, values.length, area),
    y: calculatePointY(value, maximum, area),
  }));
  const marker = points[markerIndex];
  if (!marker) return null;
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.glow} stopOpacity={0.45} />
          <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${area.bottom}H${area.left}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.goldFill} />
    </>
  );
}

interface SparklineProps {
  values: readonly number[];
  width: number;
  height: number;
}

/** A small chart without axes, which marks its last value. Screen readers skip it. */
export function Sparkline({ values, width, height }: SparklineProps): ReactElement {
  const inset = MARKER_RADIUS + 1;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <LineSeries
          values={values}
          maximum={Math.max(...values)}
          area={{ left: 1, right: width - inset, top: inset, bottom: height - inset }}
          markerIndex={values.length - 1}
        />
      </Svg>
    </View>
  );
}
