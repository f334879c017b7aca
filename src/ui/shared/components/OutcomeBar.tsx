import { StyleSheet, View } from 'react-native';
import { countNameLines } from '../format/names';
import { DENSE_FONT_SCALE, spacing, type ColorValue, type SeriesColors } from '../theme';
import { AppText } from './AppText';
import { SplitBar } from './SplitBar';

interface Outcome {
  label: string;
  value: number;
}

interface OutcomeBarProps {
  home: Outcome;
  draw: Outcome;
  away: Outcome;
  colors: SeriesColors;
  formatValue?: (value: number) => string;
}

/** Home, draw and away figures above a bar that is split between them. */
export function OutcomeBar({ home, draw, away, colors, formatValue = String }: OutcomeBarProps) {
  const renderFigure = ({ label, value }: Outcome, color: ColorValue, align: 'left' | 'center' | 'right') => (
    <View accessible style={align === 'center' ? styles.draw : styles.team}>
      <AppText
        variant="caption"
        weight="medium"
        color="textSecondary"
        align={align}
        numberOfLines={countNameLines(label)}
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
      >
        {label}
      </AppText>
      <AppText variant="title" color={color} align={align} tabular>
        {formatValue(value)}
      </AppText>
    </View>
  );
  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        {renderFigure(home, colors.home, 'left')}
        {renderFigure(draw, 'text', 'center')}
        {renderFigure(away, colors.away, 'right')}
      </View>
      <SplitBar
        segments={[
          { value: home.value, color: colors.home },
          { value: draw.value, color: 'seriesNeutral' },
          { value: away.value, color: colors.away },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  team: { flex: 1 },
  draw: { minWidth: 56 },
});
