import type { use } from 'echarts/core';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface DatePickerProps {
  accessibilityLabel: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  /** Called when a dialog picker closes. An inline picker stays until its owner unmounts it. */
  onClose(): void;
}

export interface MenuItem {
  title: string;
  isDestructive?: boolean;
  isSelected?: boolean;
  onSelect(): void;
}

export interface MenuProps {
  accessibilityLabel: string;
  items: readonly MenuItem[];
  /** The trigger's appearance. It must not handle presses itself. */
  children: ReactNode;
}

export interface ChartSurface {
  /** The ECharts extension that registers the 'svg' renderer for `Surface`. */
  renderer: Extract<Parameters<typeof use>[0], unknown[]>[number];
  /** Its ref is the first argument of `echarts.init`. */
  Surface: ComponentType<{ ref: Ref<HTMLElement> }>;
}

/** The views that only a phone can draw. */
export interface NativeViews {
  /** Mounted while the picker is open. */
  DatePicker: ComponentType<DatePickerProps>;
  Menu: ComponentType<MenuProps>;
  /** Asynchronous so that chart code is not evaluated at start-up. */
  loadChartSurface(): Promise<ChartSurface>;
}
