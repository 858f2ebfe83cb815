import type { BarSeriesOption, LineSeriesOption, PieSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption, EChartsType } from 'echarts/core';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '../text';
import { useChartLibrary } from './use-chart-library';

export type ChartOption = ComposeOption<
  BarSeriesOption | LineSeriesOption | PieSeriesOption | GridComponentOption
>;

interface ChartProps {
  /** Memoize it: a new object redraws. ECharts parses text as markup, so pass no user text. */
  option: ChartOption;
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** Receives the index of the tapped data item. Without it, the chart ignores touches. */
  onSelect?(dataIndex: number): void;
}

// Charts are static. That satisfies Reduce Motion, and SvgChart re-renders in full on each frame.
const BASE_OPTION: ChartOption = {
  animation: false,
  textStyle: { fontFamily: Platform.OS === 'ios' ? 'System' : 'system-ui' },
};

/** An ECharts drawing that fills the width of its parent. */
export function Chart({ summary, ...drawingProps }: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[{ height: drawingProps.height }, !drawingProps.onSelect && styles.inert]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report a width of 0. Keeping the drawing avoids a redraw on return.
        if (layout.width > 0) setWidth(Math.round(layout.width));
      }}
    >
      {width > 0 && <Drawing width={width} {...drawingProps} />}
    </View>
  );
}

type DrawingProps = Omit<ChartProps, 'summary'> & { width: number };

function Drawing({ option, width, height, onSelect }: DrawingProps): ReactNode {
  const library = useChartLibrary();
  const surfaceRef = useRef<HTMLElement>(null);
  const chartRef = useRef<EChartsType>(null);
  const reportSelection = useEffectEvent((dataIndex: number) => onSelect?.(dataIndex));

  useEffect(() => {
    if (!library || library instanceof Error || !surfaceRef.current) return;
    const chart = library.createChart(library.renderer, surfaceRef.current, { width, height });
    chart.on('click', ({ dataIndex }) => reportSelection(dataIndex));
    chartRef.current = chart;
    return () => chart.dispose();
  }, [library, width, height]);

  // Also depends on everything that recreates the chart above.
  useEffect(() => {
    // Each chart is laid out in a task of its own, so that none delays the frame that mounts it.
    const timer = setTimeout(() => {
      chartRef.current?.setOption({ ...BASE_OPTION, ...option }, { notMerge: true });
    });
    return () => clearTimeout(timer);
  }, [library, width, height, option]);

  if (library instanceof Error) {
    return (
      <Text variant="secondary" color="textMuted" isCentered>
        This chart couldn’t be drawn.
      </Text>
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>{library && <library.Surface ref={surfaceRef} />}</View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
