import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { calculatePointX, calculatePointY, LineSeries } from '@/components/Sparkline';
import { Text } from '@/components/Text';
import type { DailySales } from '@/domain/sales';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { calculateDateTicks, calculateValueTicks } from './chartAxes';

const CHART_HEIGHT = 160;
const PLOT_INSETS = { left: 44, right: 22, top: 10, bottom: 26 };
const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 20;

interface AxisLabelProps {
  text: string;
  /** The label's anchor: its centre, or its start when `isCentered` is false. */
  x: number;
  y: number;
  isCentered?: boolean;
  isSelected?: boolean;
}

function AxisLabel({ text, x, y, isCentered, isSelected }: AxisLabelProps): ReactElement {
  const position = { left: isCentered ? x - LABEL_WIDTH / 2 : x, top: y - LABEL_HEIGHT / 2 };
  return (
    <View style={[styles.label, position]}>
      <Text
        variant="label"
        color={isSelected ? 'text' : 'muted'}
        align={isCentered ? 'center' : undefined}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
        style={styles.labelText}
      >
        {text}
      </Text>
    </View>
  );
}

interface SalesChartProps {
  days: readonly DailySales[];
  selectedIndex: number;
  /** What a screen reader says for the selected day. */
  selectionText: string;
  onSelect: (index: number) => void;
}

/** A touch or a drag selects the nearest day; a screen reader steps through the days. */
export function SalesChart({
  days,
  selectedIndex,
  selectionText,
  onSelect,
}: SalesChartProps): ReactElement {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const area = {
    left: PLOT_INSETS.left,
    right: width - PLOT_INSETS.right,
    top: PLOT_INSETS.top,
    bottom: CHART_HEIGHT - PLOT_INSETS.bottom,
  };
  const values = days.map((day) => day.value.toNumber());
  const valueTicks = calculateValueTicks(Math.max(...values));
  const dateTicks = calculateDateTicks(days.length);
  const maximum = Math.max(...valueTicks);
  const getX = (index: number): number => calculatePointX(index, days.length, area);
  const getY = (value: number): number => calculatePointY(value, maximum, area);

  function selectIndex(index: number): void {
    onSelect(Math.min(days.length - 1, Math.max(0, index)));
  }

  function selectNearestDay({ nativeEvent }: GestureResponderEvent): void {
    const fraction = (nativeEvent.locationX - area.left) / (area.right - area.left);
    selectIndex(Math.round(fraction * (days.length - 1)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Sales by day"
      aria-valuetext={selectionText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestDay}
      onResponderMove={selectNearestDay}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={CHART_HEIGHT}>
            {valueTicks.map((tick) => (
              <Line
                key={tick}
                x1={area.left}
                x2={area.right}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={tick === 0 ? colors.border : colors.divider}
              />
            ))}
            <Line
              x1={getX(selectedIndex)}
              x2={getX(selectedIndex)}
              y1={area.top}
              y2={area.bottom}
              stroke={colors.goldFill}
              strokeOpacity={0.6}
              strokeDasharray="2 4"
            />
            <LineSeries values={values} maximum={maximum} area={area} markerIndex={selectedIndex} />
          </Svg>
          {valueTicks.map((tick) => (
            <AxisLabel key={tick} text={formatter.formatCompactNumber(tick)} x={0} y={getY(tick)} />
          ))}
          {days.map(
            ({ date }, index) =>
              dateTicks.indexes.includes(index) && (
                <AxisLabel
                  key={date}
                  text={formatter.formatDate(date, dateTicks.template)}
                  x={getX(index)}
                  y={CHART_HEIGHT - LABEL_HEIGHT / 2}
                  isCentered
                  isSelected={index === selectedIndex}
                />
              ),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  // `locationX` is relative to the touched view, so no child may receive the touch.
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  labelText: { letterSpacing: 0 },
});
