import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { addDaysToIsoDay, formatDate, toIsoDay } from '../format/dates';
import { fonts, useTheme } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';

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

function MonthView({ range, minDay, maxDay, onSelectDay }: MonthViewProps) {
  const { colors, isDark } = useTheme();
  const markedDates: CalendarProps['markedDates'] = {};
  for (let day = range.from; day <= range.to; day = addDaysToIsoDay(day, 1)) {
    const isBoundary = day === range.from || day === range.to;
    markedDates[day] = {
      selected: true,
      selectedColor: isBoundary ? colors.primary : colors.primaryTint,
      selectedTextColor: isBoundary ? colors.onPrimary : colors.primaryText,
    };
  }
  return (
    <Calendar
      // Calendar reads its theme on mount only.
      key={String(isDark)}
      current={range.to}
      minDate={minDay}
      maxDate={maxDay}
      firstDay={1}
      showSixWeeks
      enableSwipeMonths
      disableAllTouchEventsForDisabledDays
      markedDates={markedDates}
      onDayPress={day => onSelectDay(day.dateString)}
      renderArrow={direction => <Icon name={`chevron-${direction}`} size={24} color="primaryText" />}
      theme={{
        calendarBackground: colors.surface,
        monthTextColor: colors.text,
        dayTextColor: colors.text,
        todayTextColor: colors.primaryText,
        textDisabledColor: colors.outline,
        textSectionTitleColor: colors.textMuted,
        textMonthFontFamily: fonts.semibold,
        textDayFontFamily: fonts.medium,
        textDayHeaderFontFamily: fonts.medium,
        textDayFontSize: 15,
      }}
    />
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
