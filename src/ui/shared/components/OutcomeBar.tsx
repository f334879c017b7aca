import { StyleSheet, View } from 'react-native';
import { countNameLines } from '../format/names';
import { spacing, useIsLargeText, type ColorValue, type SeriesColors } from '../theme';
import { AppText } from './AppText';
import { SplitBar } from './SplitBar';
import { ValueRow } from './ValueRow';

const TEAM_LINE_LENGTH = 13;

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
  const isLargeText = useIsLargeText();
  const renderFigure = ({ label, value }: Outcome, color: ColorValue, align: 'left' | 'center' | 'right') => {
    const figure = (
      <AppText variant="title" color={color} align={align} tabular>
        {formatValue(value)}
      </AppText>
    );
    if (isLargeText) return <ValueRow label={label}>{figure}</ValueRow>;
    return (
      <View accessible style={align === 'center' ? styles.draw : styles.team}>
        <AppText
          variant="caption"
          weight="medium"
          color="textSecondary"
          align={align}
          numberOfLines={countNameLines(label, TEAM_LINE_LENGTH)}
        >
          {label}
        </AppText>
        {figure}
      </View>
    );
  };

  return (
    <View style={styles.container}>
      <View style={!isLargeText && styles.figures}>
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
