import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { DateFormatter } from '@/domain/format-dates';
import { formatBatchCount } from '@/domain/format-figures';
import type { Activity, ActivityMonth, ActivityYear } from '@/domain/statistics/activity';
import { describeRecentMonths, describeYears } from '@/domain/statistics/findings';
import { findLargestGroups } from '@/domain/statistics/leaders';
import { useDateFormatter } from '@/store/hooks';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import type { Column } from './bar-options';
import { ChartCard } from './chart-card';
import { ColumnChart } from './column-chart';
import { useShowGroup } from './group-sheet';

const RANGE_LABELS = { recent: '12 months', all: 'All years' };
const YEAR_ROW_HEIGHT = 68;
const YEAR_PAGE_SIZE = 12;

export function ActivityCard({ activity }: { activity: Activity }): ReactNode {
  const [range, setRange] = useState<keyof typeof RANGE_LABELS>('recent');
  const { formatDate } = useDateFormatter();
  const { recentMonths, years } = activity;
  const isRecent = range === 'recent';
  return (
    <ChartCard
      title="Activity"
      finding={isRecent ? describeRecentMonths(recentMonths, formatDate) : describeYears(years)}
      control={
        <SegmentedControl label="Period" options={RANGE_LABELS} value={range} onChange={setRange} />
      }
    >
      {isRecent ? <RecentChart months={recentMonths} /> : null}
      {!isRecent && years.length > 0 ? <YearsChart years={years} /> : null}
    </ChartCard>
  );
}

function createMonthColumns(
  months: readonly ActivityMonth[],
  highlightedMonths: readonly ActivityMonth[],
  { formatDate }: DateFormatter,
): Column[] {
  return months.map((month) => ({
    name: formatDate(month.firstDate, 'monthWithYear'),
    axisLabel: formatDate(month.firstDate, 'monthInitial'),
    batches: month.batches,
    isHighlighted: highlightedMonths.includes(month),
  }));
}

function RecentChart({ months }: { months: readonly ActivityMonth[] }): ReactNode {
  const dateFormatter = useDateFormatter();
  const rows = useMemo(
    () => [createMonthColumns(months, findLargestGroups(months), dateFormatter)],
    [months, dateFormatter],
  );
  return <ColumnChart rows={rows} rowHeight={116} summary="Bar chart of batches per month" />;
}

/** One row of twelve months per year, so a month is equally wide in a log of any age. */
function YearsChart({ years }: { years: readonly ActivityYear[] }): ReactNode {
  const dateFormatter = useDateFormatter();
  const showGroup = useShowGroup();
  const [yearCount, setYearCount] = useState(YEAR_PAGE_SIZE);
  const visibleYears = useMemo(() => years.slice(0, yearCount), [years, yearCount]);
  const rows = useMemo(() => {
    const highlightedMonths = findLargestGroups(years).flatMap(({ months }) => months);
    return visibleYears.map(({ months }) =>
      createMonthColumns(months, highlightedMonths, dateFormatter),
    );
  }, [years, visibleYears, dateFormatter]);
  return (
    <>
      <View style={styles.years}>
        <View>
          {visibleYears.map(({ year, batches }) => (
            <Touchable
              key={year}
              aria-label={`${year}, ${formatBatchCount(batches.length)}`}
              onPress={() => showGroup({ name: String(year), batches })}
              style={styles.year}
            >
              <Text variant="secondary" isBold maxFontSizeMultiplier={1.3}>
                {year}
              </Text>
            </Touchable>
          ))}
        </View>
        <View style={styles.chart}>
          <ColumnChart
            rows={rows}
            rowHeight={YEAR_ROW_HEIGHT}
            summary="Bar chart of batches per month, with a row for each year"
          />
        </View>
      </View>
      {years.length > yearCount ? (
        <Button
          variant="link"
          label="Show earlier years"
          onPress={() => setYearCount(yearCount + YEAR_PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row' },
  year: {
    height: YEAR_ROW_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingTop: 14,
  },
  chart: { flex: 1 },
});
