import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { addDaysToIsoDay, formatDate } from '@ui/shared/format/dates';
import { COMPACT_FONT_SCALE, radii, spacing, useStyles, type Theme } from '@ui/shared/theme';

/** Seven chips of 44 pt need this window width; narrower screens get five. */
const MIN_FULL_WEEK_WIDTH = 375;

interface DateChipsProps {
  today: string;
  selectedDay: string;
  onSelect: (isoDay: string) => void;
}

function listDaysAround(centerDay: string, radius: number): string[] {
  return Array.from({ length: 2 * radius + 1 }, (_, index) => addDaysToIsoDay(centerDay, index - radius));
}

/** Centred on today, or on the selected day when that is further away. */
export function DateChips({ today, selectedDay, onSelect }: DateChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const radius = useWindowDimensions().width < MIN_FULL_WEEK_WIDTH ? 2 : 3;
  const daysAroundToday = listDaysAround(today, radius);
  const days = daysAroundToday.includes(selectedDay) ? daysAroundToday : listDaysAround(selectedDay, radius);
  return (
    <View style={styles.row}>
      {days.map(day => {
        const isSelected = day === selectedDay;
        const isToday = day === today;
        const caption = isToday ? t('matches.today') : formatDate(day, 'weekday');
        return (
          <TouchTarget
            key={day}
            role="button"
            label={isToday ? caption : formatDate(day, 'spoken')}
            selected={isSelected}
            style={[styles.chip, isToday && styles.today, isSelected && styles.selected]}
            onPress={() => onSelect(day)}
          >
            <AppText
              variant="micro"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {caption}
            </AppText>
            <AppText
              variant="subheading"
              weight="bold"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatDate(day, 'dayOfMonth')}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
    chip: {
      flex: 1,
      minHeight: 48,
      alignItems: 'center',
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    today: { flex: 1.3 },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
