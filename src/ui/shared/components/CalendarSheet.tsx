import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { formatDate, toIsoDay } from '../format/dates';
import { COMPACT_FONT_SCALE, fonts, radii, toneColors, useTheme, type ColorName } from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { IconButton } from './IconButton';

/** ISO days, inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

interface CalendarSheetProps {
  visible: boolean;
  title: string;
  minDay?: string;
  maxDay?: string;
  onClose: () => void;
}

interface MonthViewProps extends Pick<CalendarSheetProps, 'minDay' | 'maxDay'> {
  range: DateRange;
  onSelectDay: (isoDay: string) => void;
}

interface DayCellProps extends Pick<MonthViewProps, 'range' | 'onSelectDay'> {
  isoDay: string;
  isDisabled: boolean;
}

function getDayColors({ isoDay, range, isDisabled }: DayCellProps): {
  foreground: ColorName;
  background: ColorName;
} {
  if (isoDay === range.from || isoDay === range.to) return { foreground: 'onPrimary', background: 'primary' };
  if (isoDay > range.from && isoDay < range.to) return toneColors.primary;
  if (isDisabled) return { foreground: 'outline', background: 'transparent' };
  return { foreground: isoDay === toIsoDay(new Date()) ? 'primaryText' : 'text', background: 'transparent' };
}

/** Replaces the library's day, whose touch target is 32 pt. */
function DayCell(props: DayCellProps) {
  const { isoDay, range, isDisabled, onSelectDay } = props;
  const { colors } = useTheme();
  const { foreground, background } = getDayColors(props);
  return (
    <TouchTarget
      role="button"
      label={formatDate(isoDay, 'spoken')}
      selected={isoDay >= range.from && isoDay <= range.to}
      disabled={isDisabled}
      onPress={() => onSelectDay(isoDay)}
    >
      <View style={[styles.day, { backgroundColor: colors[background] }]}>
        <AppText
          variant="subheading"
          weight="medium"
          color={foreground}
          tabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(isoDay, 'dayOfMonth')}
        </AppText>
      </View>
    </TouchTarget>
  );
}

interface MonthHeaderProps extends Pick<MonthViewProps, 'minDay' | 'maxDay'> {
  /** Any ISO day of the month. */
  month: string;
  onChange: (month: string) => void;
}

/** Replaces the library's arrows, which have no labels and ignore the date limits. */
function MonthHeader({ month, minDay, maxDay, onChange }: MonthHeaderProps) {
  const { t } = useTranslation();
  const renderArrow = (direction: 'left' | 'right', monthCount: number, limitDay?: string) => (
    <IconButton
      icon={`chevron-${direction}`}
      label={t(monthCount < 0 ? 'components.calendar.previousMonth' : 'components.calendar.nextMonth')}
      color="primaryText"
      disabled={limitDay !== undefined && isSameMonth(parseISO(limitDay), parseISO(month))}
      onPress={() => onChange(toIsoDay(addMonths(parseISO(month), monthCount)))}
    />
  );
  return (
    <View style={styles.monthHeader}>
      {renderArrow('left', -1, minDay)}
      <AppText variant="subheading" role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatDate(month, 'month')}
      </AppText>
      {renderArrow('right', 1, maxDay)}
    </View>
  );
}

function MonthView({ range, minDay, maxDay, onSelectDay }: MonthViewProps) {
  const { colors, isDark } = useTheme();
  const [month, setMonth] = useState(range.to);
  const renderDay = ({ date, state }: { date?: DateData; state?: string }) =>
    date && (
      <DayCell
        isoDay={date.dateString}
        isDisabled={state === 'disabled'}
        range={range}
        onSelectDay={onSelectDay}
      />
    );
  return (
    <View>
      <MonthHeader month={month} minDay={minDay} maxDay={maxDay} onChange={setMonth} />
      <Calendar
        // Calendar reads its theme on mount only.
        key={String(isDark)}
        initialDate={month}
        onMonthChange={({ dateString }) => setMonth(dateString)}
        minDate={minDay}
        maxDate={maxDay}
        firstDay={1}
        hideExtraDays
        enableSwipeMonths
        dayComponent={renderDay}
        hideArrows
        renderHeader={() => null}
        theme={{
          calendarBackground: colors.surface,
          textSectionTitleColor: colors.textMuted,
          textDayHeaderFontFamily: fonts.medium,
          weekVerticalMargin: 0,
        }}
      />
    </View>
  );
}

/** Picks one ISO day. */
export function CalendarSheet(
  props: CalendarSheetProps & { value: string; onChange: (isoDay: string) => void },
) {
  const { value, onChange, minDay, maxDay, ...sheetProps } = props;
  const { t } = useTranslation();
  const selectDay = (isoDay: string) => {
    onChange(isoDay);
    sheetProps.onClose();
  };
  const todayButton = (
    <Button
      label={t('components.calendar.today')}
      variant="tinted"
      onPress={() => selectDay(toIsoDay(new Date()))}
    />
  );
  return (
    <BottomSheet {...sheetProps} footer={todayButton}>
      <MonthView range={{ from: value, to: value }} minDay={minDay} maxDay={maxDay} onSelectDay={selectDay} />
    </BottomSheet>
  );
}

interface DateRangeSheetProps extends CalendarSheetProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Picks a range with two taps, in either order. */
export function DateRangeSheet({ visible, ...props }: DateRangeSheetProps) {
  return visible && <OpenDateRangeSheet {...props} />;
}

function OpenDateRangeSheet({
  value,
  onChange,
  minDay,
  maxDay,
  ...sheetProps
}: Omit<DateRangeSheetProps, 'visible'>) {
  const { t } = useTranslation();
  const [range, setRange] = useState(value);
  const [isPickingEnd, setIsPickingEnd] = useState(false);

  const selectDay = (isoDay: string) => {
    const anchorDay = isPickingEnd ? range.from : isoDay;
    setRange(isoDay < anchorDay ? { from: isoDay, to: anchorDay } : { from: anchorDay, to: isoDay });
    setIsPickingEnd(!isPickingEnd);
  };
  const applyRange = () => {
    onChange(range);
    sheetProps.onClose();
  };
  const rangeText = t('components.calendar.range', {
    from: formatDate(range.from, 'shortWithYear'),
    to: formatDate(range.to, 'shortWithYear'),
  });
  return (
    <BottomSheet
      {...sheetProps}
      visible
      subtitle={isPickingEnd ? t('components.calendar.pickEnd') : rangeText}
      footer={<Button label={t('components.calendar.apply')} onPress={applyRange} />}
    >
      <MonthView range={range} minDay={minDay} maxDay={maxDay} onSelectDay={selectDay} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  monthHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  day: {
    width: 38,
    height: 38,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
