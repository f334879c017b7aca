import { use } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import { radii, spacing, useTheme } from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';
import { SurfaceContext } from './SurfaceContext';

const TRACK_PADDING = 3;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, style } = props;
  const { colors } = useTheme();
  const backgroundColor = use(SurfaceContext) ? colors.surfaceRaised : colors.surface;
  const transitionStyle = useTransitionStyle('opacity');
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor }, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            label={option.label}
            checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Animated.View
              style={[
                styles.highlight,
                { backgroundColor: colors.primary, opacity: isSelected ? 1 : 0 },
                transitionStyle,
              ]}
            />
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments move to a second row before a label would break.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.input,
  },
  segment: { maxWidth: '100%', flexGrow: 1, paddingHorizontal: spacing.sm },
  highlight: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: 0,
    right: 0,
    borderRadius: radii.input - TRACK_PADDING,
  },
});
