import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface RadioRowProps {
  label: string;
  description?: string;
  count?: number;
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, description, count, selected, onPress }: RadioRowProps) {
  const { colors } = useTheme();
  const accentColor = selected ? 'primaryText' : 'textMuted';
  return (
    <TouchTarget
      role="radio"
      label={label}
      accessibilityHint={description}
      checked={selected}
      onPress={onPress}
      style={[styles.row, selected && { backgroundColor: colors.primaryTint }]}
    >
      <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} size={22} color={accentColor} />
      <View style={styles.texts}>
        <AppText weight="semibold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color={selected ? 'textSecondary' : 'textMuted'}>
            {description}
          </AppText>
        )}
      </View>
      {count !== undefined && (
        <AppText variant="label" color={accentColor} tabular>
          {count}
        </AppText>
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
});
