import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText, type SeriesColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';

interface StatValuesProps {
  label: string;
  home: number;
  away: number;
  variant?: 'body' | 'heading';
  formatValue?: (value: number) => string;
  /** Marks a stat that an alert matched. */
  highlighted?: boolean;
}

/** A label between both teams' values, or above them with large text. The higher value is bold. */
export function StatValues({
  label,
  home,
  away,
  variant,
  formatValue = String,
  highlighted,
}: StatValuesProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const summary = t('components.statComparison', { label, home: formatValue(home), away: formatValue(away) });
  const renderValue = (value: number, opponentValue: number, align: 'left' | 'right') => (
    <AppText
      variant={variant}
      weight={value >= opponentValue ? 'bold' : 'medium'}
      color={value >= opponentValue ? 'text' : 'textMuted'}
      align={align}
      tabular
      style={styles.value}
    >
      {formatValue(value)}
    </AppText>
  );
  const labelGroup = (
    <View style={styles.labelGroup}>
      {highlighted && <Icon name="bell" size={13} color="warning" />}
      <AppText
        variant="label"
        weight={highlighted ? 'semibold' : 'medium'}
        color={highlighted ? 'warning' : 'textSecondary'}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      accessibilityHint={highlighted ? t('components.matchedByAlert') : undefined}
    >
      {isLargeText && labelGroup}
      <View style={[styles.row, styles.values]}>
        {renderValue(home, away, 'left')}
        {!isLargeText && labelGroup}
        {renderValue(away, home, 'right')}
      </View>
    </View>
  );
}

interface StatBarProps extends StatValuesProps {
  colors: SeriesColors;
  /** The value that fills one side. Defaults to the sum of both. */
  max?: number;
}

/** Two bars that grow from the centre, home to the left. */
export function StatBar({ colors, max, ...values }: StatBarProps) {
  const fullValue = max ?? values.home + values.away;
  return (
    <View style={styles.stat}>
      <StatValues {...values} />
      <View style={styles.row}>
        <ProgressBar progress={values.home / fullValue} color={colors.home} reversed style={styles.bar} />
        <ProgressBar progress={values.away / fullValue} color={colors.away} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 44 },
  values: { justifyContent: 'space-between' },
  labelGroup: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  bar: { flex: 1 },
});
